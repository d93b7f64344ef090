import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import deliveryTruck from '@iconify-icons/fluent-emoji-flat/delivery-truck';
import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant';
import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch';
import tulip from '@iconify-icons/fluent-emoji-flat/tulip';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Art,
  ArtDisc,
  Button,
  Gradient,
  Icon,
  OptionSheet,
  Text,
  useAction,
  useIsNarrow,
  useServices,
} from '@/components/common';
import { getLanguage, languageNames, languageOptions } from '@/i18n';

const orbitingPictures = [
  { picture: stopwatch, size: 72, position: 'left-[-10px] top-[10px]' },
  { picture: deliveryTruck, size: 72, position: 'right-[-12px] top-[40px]' },
  { picture: tulip, size: 60, position: 'bottom-0 left-[8px]' },
  { picture: clipboard, size: 60, position: 'bottom-[-10px] right-[12px]' },
];

function Illustration({ scale }: { scale: number }) {
  return (
    <View
      className="absolute h-[290px] w-[290px] items-center justify-center rounded-full bg-white/10"
      style={{ transform: [{ scale }] }}
    >
      <View className="absolute h-[420px] w-[420px] rounded-full border border-white/20" />
      <View className="h-[170px] w-[170px] items-center justify-center rounded-full bg-white">
        <Art picture={pottedPlant} size={104} />
      </View>
      {orbitingPictures.map(({ picture, size, position }) => (
        <View key={position} className={`absolute ${position}`}>
          <ArtDisc picture={picture} size={size} />
        </View>
      ))}
    </View>
  );
}

function LanguageButton() {
  const { t } = useTranslation();
  const { chooseLanguage } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const language = getLanguage();
  return (
    <>
      <Pressable
        role="button"
        className="min-h-12 flex-row items-center gap-1.5 rounded-full bg-black/25 px-4 active:opacity-70"
        onPress={() => setIsOpen(true)}
      >
        <Icon name="translate" size={18} color="white" />
        <Text variant="label" color="white">
          {languageNames[language]}
        </Text>
        <Icon name="chevron-down" size={18} color="white" />
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={t('auth.language')}
          options={languageOptions}
          selectedValues={[language]}
          onSelect={(selected) => {
            setIsOpen(false);
            void chooseLanguage(selected);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrow();
  const { adapters, apiUrl, signIn } = useServices();
  const authorization = useAction(async () => {
    const token = await adapters.authorize(apiUrl, getLanguage());
    if (token) await signIn(token);
  });

  return (
    <ScrollView className="flex-1 bg-white" contentContainerClassName="grow" bounces={false}>
      {isFocused && <StatusBar style="light" />}
      <View className="grow overflow-hidden rounded-b-[48px]" style={{ paddingTop: insets.top + 40 }}>
        <Gradient />
        <View className={`grow items-center justify-center ${isNarrow ? 'min-h-[250px]' : 'min-h-[340px]'}`}>
          <Illustration scale={isNarrow ? 0.65 : 1} />
        </View>
        <View className="absolute right-5" style={{ top: insets.top + 12 }}>
          <LanguageButton />
        </View>
      </View>
      <View className="gap-3 px-5 pt-8" style={{ paddingBottom: insets.bottom + 28 }}>
        <Text role="heading" variant="display" className="text-center">
          Growbench
        </Text>
        <Text color="muted" className="mb-4 px-4 text-center">
          {t('auth.tagline')}
        </Text>
        <Button label={t('auth.signIn')} isLoading={authorization.isRunning} onPress={authorization.run} />
        <Button
          label={t('auth.scanInvitation')}
          icon="qrcode-scan"
          variant="outline"
          onPress={() => navigation.navigate('InvitationScan')}
        />
      </View>
    </ScrollView>
  );
}
