import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { listHistoryJobs } from '../../domain/jobHistory';
import { formatCount } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectWorkspace } from '../../store/selectors';
import { searchAllHistory } from '../../store/slices/filters';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface HistorySearchLinkProps {
  search: string;
}

/** Also shown without a cached match, since the server can have an older one. */
export function HistorySearchLink({ search }: HistorySearchLinkProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const workspace = useAppSelector(selectWorkspace);
  const matchCount = useMemo(
    () => (workspace ? listHistoryJobs(workspace, [], { search }).length : 0),
    [workspace, search],
  );

  function openHistory() {
    dispatch(searchAllHistory(search));
    navigation.navigate('Tabs', { screen: 'History' });
  }

  return (
    <ListGroup>
      <ListRow
        icon="time"
        title={matchCount > 0 ? `${formatCount(matchCount, 'match', 'matches')} in History` : 'Search History'}
        subtitle="Look through every finished job"
        onPress={openHistory}
      />
    </ListGroup>
  );
}
