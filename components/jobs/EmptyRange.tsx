import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { explainEmptyRange } from '../../domain/emptyRange';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectIsManager, selectOpenJobs } from '../../store/selectors';
import { selectJobFilters, setMechanicIds, setScope } from '../../store/slices/filters';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { spacing } from '../ui/theme';

const TITLE = 'No jobs in this range';

interface EmptyRangeProps {
  /** One row in place of the illustration and its buttons. */
  isCompact: boolean;
}

export function EmptyRange({ isCompact }: EmptyRangeProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isManager = useAppSelector(selectIsManager);
  const openJobs = useAppSelector(selectOpenJobs);
  const filters = useAppSelector(selectJobFilters);
  const { message, hidingFilter } = explainEmptyRange(openJobs, filters, useToday());

  if (isCompact) {
    return (
      <ListGroup>
        <ListRow icon="bicycle" title={TITLE} subtitle={message} />
      </ListGroup>
    );
  }

  return (
    <View style={styles.container}>
      <EmptyState icon="bicycle" title={TITLE} message={message}>
        {hidingFilter === 'scope' && (
          <Button label="Set scope to All" variant="secondary" onPress={() => dispatch(setScope('all'))} />
        )}
        {hidingFilter === 'mechanicIds' && (
          <Button label="Show everyone’s jobs" variant="secondary" onPress={() => dispatch(setMechanicIds([]))} />
        )}
        {isManager && <Button label="Create job" icon="add" onPress={() => navigation.navigate('JobEditor')} />}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.lg },
});
