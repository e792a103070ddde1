import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { type ColorName, spacing } from './theme';

interface FormCardProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description: string;
  children: ReactNode;
}

/** A card that explains a short form above its fields. */
export function FormCard({ icon, iconColor, title, description, children }: FormCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} color={iconColor} size={46} />
        <View style={styles.labels}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1 },
});
