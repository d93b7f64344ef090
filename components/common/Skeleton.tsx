import ContentLoader, { Circle, Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { colors } from './theme';

export type SkeletonShape = 'list' | 'detail' | 'card';

const loaderProps = { width: '100%', backgroundColor: colors.field, foregroundColor: colors.border };
const rowCounts = { list: 5, detail: 2, card: 1 };

export function Skeleton({ shape = 'list' }: { shape?: SkeletonShape }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {shape === 'detail' && (
        <ContentLoader {...loaderProps} height={180}>
          <Rect width="100%" height={180} rx={16} />
        </ContentLoader>
      )}
      {Array.from({ length: rowCounts[shape] }, (_, index) => (
        <Card key={index}>
          <ContentLoader {...loaderProps} height={52}>
            <Circle cx={26} cy={26} r={26} />
            <Rect x={64} y={8} width="55%" height={14} rx={7} />
            <Rect x={64} y={32} width="35%" height={12} rx={6} />
          </ContentLoader>
        </Card>
      ))}
    </View>
  );
}
