import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { showToast } from '../components/ui/Toast';
import { formatNoticeTitle } from '../domain/outbox/descriptions';
import { formatCount } from '../domain/text';
import { useAppSelector } from './useStore';

const TOAST_DURATION_MS = 8000;

/** Announces each overwrite notice that arrives after mount. Notices that arrive together share one toast. */
export function useOverwriteToast(): void {
  const navigation = useNavigation();
  const notices = useAppSelector((state) => state.outbox.notices);
  const previousNoticesRef = useRef(notices);

  useEffect(() => {
    const previousIds = new Set(previousNoticesRef.current.map(({ id }) => id));
    previousNoticesRef.current = notices;
    const [notice, ...others] = notices.filter(({ id }) => !previousIds.has(id));
    if (!notice) return;
    showToast({
      variant: 'warning',
      message: formatNoticeTitle(notice),
      detail:
        others.length > 0 ? `${notice.subject}, and ${formatCount(others.length, 'more change')}` : notice.subject,
      action: { label: 'Review', onPress: () => navigation.navigate('SyncStatus') },
      durationMs: TOAST_DURATION_MS,
    });
  }, [navigation, notices]);
}
