import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import type { AppStore, RootState } from '../store/createStore';
import { selectCustomer, selectJob, selectMember } from '../store/selectors';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useJob = (jobId: string) => useAppSelector((state) => selectJob(state, jobId));
export const useMember = (userId: string | null) => useAppSelector((state) => selectMember(state, userId));

/** Compares by value, since each replay of the outbox rebuilds a customer who has unsent changes. */
export const useCustomer = (customerId: string) =>
  useAppSelector((state) => selectCustomer(state, customerId), shallowEqual);
