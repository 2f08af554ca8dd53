import type { Shift } from '@roadtally/domain/records/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/Card';
import { useDevice } from '@/device/device';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { useLiveRoute } from '../hooks/use-live-route';
import { usePolyline } from '../hooks/use-polyline';
import { LiveDistance } from './LiveDistance';
import { RouteOutline } from './RouteOutline';

/** The shift's live or saved route. Renders nothing when it has neither. */
export function RouteCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { RouteMap } = useDevice();
  const isRecording = Boolean(useLiveRoute(shift.id)) && shift.status === 'open';
  const polyline = usePolyline(shift.id);
  if (!polyline && !isRecording) return null;
  return (
    <ListCard>
      {isRecording && (
        <View style={styles.header}>
          <LiveDistance shift={shift} />
        </View>
      )}
      {!!polyline && (
        <View accessible role="img" aria-label={t('tracking.routeMap')} style={styles.map}>
          {RouteMap ? <RouteMap polyline={polyline} /> : <RouteOutline polyline={polyline} />}
        </View>
      )}
    </ListCard>
  );
}

const useStyles = createStyles((colors) => ({
  header: { padding: SPACING.lg },
  map: { height: 220, overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.muted },
}));
