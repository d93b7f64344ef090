import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Avatar, Button, ListRow, Sheet } from '@/components/common';
import type { Authorize } from '@/services/device/adapters';
import { authorize } from '@/services/device/authorize';

import { createSessionToken, TEST_PASSWORD } from '../accounts';
import { demoLogins } from '../demo/logins';

interface SignInRequest {
  apiUrl: string;
  language: string;
  resolve: (token: Promise<string | undefined> | undefined) => void;
}

let openRequest: SignInRequest | undefined;
const changes = new EventTarget();

function setOpenRequest(request: SignInRequest | undefined) {
  openRequest = request;
  changes.dispatchEvent(new Event('change'));
}

function subscribe(listener: () => void) {
  changes.addEventListener('change', listener);
  return () => changes.removeEventListener('change', listener);
}

export const authorizeWithDemoAccounts: Authorize = (apiUrl, language) =>
  new Promise((resolve) => setOpenRequest({ apiUrl, language, resolve }));

/** Lists the demo accounts beside the real sign-in page. */
export function DemoSignIn() {
  const request = useSyncExternalStore(subscribe, () => openRequest);
  if (!request) return null;
  const finishSignIn: SignInRequest['resolve'] = (token) => {
    setOpenRequest(undefined);
    request.resolve(token);
  };
  return (
    <SafeAreaProvider style={{ position: 'absolute' }}>
      <Sheet
        title="Demo accounts"
        subtitle={`Their password is ${TEST_PASSWORD}`}
        footer={
          <Button
            label="Open the sign-in page"
            variant="secondary"
            onPress={() => finishSignIn(authorize(request.apiUrl, request.language))}
          />
        }
        onClose={() => finishSignIn(undefined)}
      >
        <View>
          {demoLogins.map(({ username, name, description }) => (
            <ListRow
              key={username}
              title={name}
              subtitle={description}
              leading={<Avatar name={name} />}
              onPress={() => finishSignIn(createSessionToken(request.apiUrl, username))}
            />
          ))}
        </View>
      </Sheet>
    </SafeAreaProvider>
  );
}
