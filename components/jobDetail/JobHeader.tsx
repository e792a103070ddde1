import { useNavigation } from '@react-navigation/native';

import { formatJobNumber } from '../../domain/outbox/subject';
import type { Job } from '../../domain/types';
import { useCustomer } from '../../hooks/useStore';
import { ScreenHeader, type ScreenHeaderProps } from '../ui/ScreenHeader';

interface JobHeaderProps extends Pick<ScreenHeaderProps, 'title' | 'actions'> {
  job: Job;
}

/** The header of a screen for one part of `job`. It names the job above `title`. */
export function JobHeader({ job, ...headerProps }: JobHeaderProps) {
  const navigation = useNavigation();
  const customer = useCustomer(job.customerId);
  const eyebrow = `${formatJobNumber(job.number)} ${customer?.name ?? ''}`;
  return <ScreenHeader eyebrow={eyebrow} onBack={navigation.goBack} {...headerProps} />;
}
