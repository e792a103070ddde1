import { formatSyncState, type SyncStatus } from '../../domain/syncState';
import { useSyncState } from '../../hooks/useSyncState';
import { Icon, type IconName } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { type ColorName, createThemedStyles, maxFontScales, radii, sizes, spacing } from '../ui/theme';

const SYNC_APPEARANCE: Record<SyncStatus, { icon: IconName; color: ColorName }> = {
  synced: { icon: 'cloud-done-outline', color: 'onBrand' },
  syncing: { icon: 'sync-outline', color: 'onBrand' },
  offline: { icon: 'cloud-offline-outline', color: 'onBrandWarning' },
  unreachable: { icon: 'cloud-offline-outline', color: 'onBrandWarning' },
  storageFailed: { icon: 'warning-outline', color: 'onBrandWarning' },
  needsAttention: { icon: 'alert-circle-outline', color: 'onBrandWarning' },
};

interface SyncIndicatorProps {
  /** Shows only the icon, for a header with a long title. */
  isCompact?: boolean;
  onPress: () => void;
}

export function SyncIndicator({ isCompact = false, onPress }: SyncIndicatorProps) {
  const styles = useStyles();
  const syncState = useSyncState();
  const label = formatSyncState(syncState);
  const { icon, color } = SYNC_APPEARANCE[syncState.status];

  return (
    <Pressable aria-label={`Sync status: ${label}`} onPress={onPress} style={styles.indicator}>
      <Icon name={icon} size={18} color={color} />
      {!isCompact && (
        <Text
          variant="caption"
          weight="medium"
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.headerField,
  },
  label: { flexShrink: 1 },
}));
