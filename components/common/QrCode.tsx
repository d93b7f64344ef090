import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildQrPath } from '@/utils/html';

import { colors } from './theme';

export function QrCode({ text, label, size = 220 }: { text: string; label: string; size?: number }) {
  const code = buildQrPath(text);
  return (
    <View accessible role="img" aria-label={label} className="self-center bg-white">
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={code.path} fill={colors.black} />
      </Svg>
    </View>
  );
}
