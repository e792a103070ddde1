import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasAddressOrPin } from '../../domain/map/coordinates';
import type { Job } from '../../domain/types';
import { useJobActions } from '../../hooks/useJobActions';
import { Icon, type IconName } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { maxFontScales, sizes } from '../ui/theme';

/** Seven labels fit one row of a 360-point window up to this system text size. */
const MAX_SINGLE_ROW_FONT_SCALE = 1;

interface JobActionButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function JobActionButton({ label, icon, onPress }: JobActionButtonProps) {
  const hasTwoRows = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <Pressable aria-label={label} onPress={onPress} style={[styles.action, hasTwoRows && styles.quarterWidth]}>
      <Icon name={icon} color="primary" />
      <Text variant="actionLabel" color="textSecondary" maxFontSizeMultiplier={maxFontScales.compact}>
        {label}
      </Text>
    </Pressable>
  );
}

interface JobQuickActionsProps {
  job: Job;
  phone: string | undefined;
}

export function JobQuickActions({ job, phone }: JobQuickActionsProps) {
  const { navigate } = useNavigation();
  const { openNoteComposer, openStatusSheet, callCustomer, openDirections } = useJobActions();
  const jobId = job.id;
  const hasDestination = hasAddressOrPin(job);

  return (
    <View style={styles.row}>
      <JobActionButton label="Note" icon="create-outline" onPress={() => openNoteComposer(jobId)} />
      <JobActionButton label="Photo" icon="camera-outline" onPress={() => navigate('PhotoCapture', { jobId })} />
      <JobActionButton label="Status" icon="swap-horizontal" onPress={() => openStatusSheet(jobId)} />
      <JobActionButton label="Checklist" icon="checkbox-outline" onPress={() => navigate('Checklist', { jobId })} />
      {phone ? <JobActionButton label="Call" icon="call-outline" onPress={() => callCustomer(phone)} /> : null}
      {hasDestination && (
        <JobActionButton label="Directions" icon="navigate-outline" onPress={() => openDirections(job)} />
      )}
      <JobActionButton
        label="Map"
        icon="map-outline"
        onPress={() => navigate('Tabs', { screen: 'Map', params: { jobId } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    minHeight: sizes.quickAction,
  },
  quarterWidth: { flexBasis: '25%' },
});
