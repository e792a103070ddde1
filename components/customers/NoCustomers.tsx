import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '../../hooks/useStore';
import { selectIsManager } from '../../store/selectors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoCustomers() {
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);

  if (!isManager) {
    return <EmptyState icon="people" title="No customers yet" message="They appear here once a manager adds them." />;
  }
  return (
    <EmptyState
      icon="people"
      title="No customers yet"
      message="Add your first one, or bring your list from a CSV file."
    >
      <Button label="Add customer" icon="add" onPress={() => navigation.navigate('CustomerEditor')} />
      <Button
        label="Import from CSV"
        icon="download-outline"
        variant="secondary"
        onPress={() => navigation.navigate('CustomerImport')}
      />
    </EmptyState>
  );
}
