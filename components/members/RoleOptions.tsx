import { ActivityIndicator, StyleSheet } from 'react-native';

import { ROLE_LABELS } from '../../domain/roles';
import type { Role } from '../../domain/types';
import { OptionRow } from '../ui/OptionRow';
import { useTheme } from '../ui/theme';

const ROLE_OPTIONS = [
  {
    role: 'mechanic',
    icon: 'construct',
    color: 'primary',
    description: 'Updates status, checklists, notes and photos',
  },
  {
    role: 'manager',
    icon: 'briefcase',
    color: 'accent',
    description: 'Also books jobs and manages customers and the team',
  },
] as const;

interface RoleOptionsProps {
  selectedRole?: Role;
  /** The role whose request is in flight. */
  pendingRole?: Role;
  disabled: boolean;
  onSelect: (role: Role) => void;
}

export function RoleOptions({ selectedRole, pendingRole, disabled, onSelect }: RoleOptionsProps) {
  const { colors } = useTheme();
  return ROLE_OPTIONS.map(({ role, icon, ...option }) => (
    <OptionRow
      key={role}
      title={ROLE_LABELS[role]}
      {...option}
      icon={role === pendingRole ? undefined : icon}
      leading={<ActivityIndicator color={colors.primary} style={styles.spinner} aria-hidden />}
      isSelected={selectedRole && role === selectedRole}
      disabled={disabled && role !== selectedRole}
      onPress={() => onSelect(role)}
    />
  ));
}

const styles = StyleSheet.create({
  spinner: { width: 46 },
});
