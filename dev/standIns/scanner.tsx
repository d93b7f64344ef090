import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, TextField, useServices } from '@/components/common';
import type { PermissionStatus, ScannerAdapter } from '@/services/device/adapters';

import { signInAs } from '../accounts';
import { DEMO_ADMIN_USERNAME } from '../demo/logins';
import { listClockCodes } from './scanCodes/clock';
import { listCropCodes } from './scanCodes/crop';
import type { ScanCode } from './scanCodes/types';

async function listDemoCodes(apiUrl: string): Promise<ScanCode[]> {
  const admin = await signInAs(apiUrl, DEMO_ADMIN_USERNAME);
  return admin ? (await Promise.all([listClockCodes(admin), listCropCodes(admin)])).flat() : [];
}

// Kept for the page's lifetime, so that the codes are still offered after going offline.
let demoCodes: ScanCode[] = [];

function CodeChooser({ onScan }: { onScan: (text: string) => void }) {
  const { apiUrl } = useServices();
  const [codes, setCodes] = useState(demoCodes);
  const [text, setText] = useState('');
  useEffect(() => {
    if (demoCodes.length > 0) return;
    listDemoCodes(apiUrl).then(
      (listed) => setCodes((demoCodes = listed)),
      () => undefined,
    );
  }, [apiUrl]);
  return (
    <View className="mt-auto gap-3 bg-white/95 p-5">
      <ChipRow>
        {codes.map((code) => (
          <Chip key={code.text} label={code.label} onPress={() => onScan(code.text)} />
        ))}
      </ChipRow>
      <TextField
        isLabelHidden
        label="Scanned text"
        value={text}
        onChange={setText}
        onSubmitEditing={() => onScan(text)}
      />
    </View>
  );
}

const getPermission = () => Promise.resolve((localStorage.getItem('dev:camera') ?? 'granted') as PermissionStatus);

/** Offers the demo nursery's codes, or takes any text. Set localStorage's "dev:camera" to "blocked" for the denied state. */
export const scanner: ScannerAdapter = { getPermission, requestPermission: getPermission, View: CodeChooser };
