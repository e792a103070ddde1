import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectUserId } from '../../store/selectors';
import { MemberAvatar } from '../members/MemberAvatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface ProfileCardProps {
  displayName: string;
  roleLabel: string;
  onPress: () => void;
}

export function ProfileCard({ displayName, roleLabel, onPress }: ProfileCardProps) {
  const userId = useAppSelector(selectUserId);

  return (
    <Card isPadded={false}>
      <Pressable aria-label={`Profile, ${displayName}, ${roleLabel}`} onPress={onPress} style={styles.row}>
        <MemberAvatar userId={userId} name={displayName} size={56} />
        <View style={styles.labels}>
          <Text variant="cardTitle" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="detail" color="textSecondary">
            {roleLabel}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
});
