import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/components/common';

/** Returns the function that opens the record that a notification is about. */
export function useOpenRecord() {
  const navigation = useNavigation();
  const { features } = useServices();
  return (kind: string, parameters: Record<string, unknown>) => {
    for (const { notificationTargets } of features) notificationTargets?.[kind]?.(navigation, parameters);
  };
}
