import { createSelector } from '@reduxjs/toolkit';

import { LIMITS } from '../constants/rules.generated';
import { buildCustomerIndex } from '../domain/booking/customerSearch';
import type { RootState } from './createStore';
import { selectCustomers } from './selectors';

export const selectCustomerIndex = createSelector([selectCustomers], (customers) =>
  customers ? buildCustomerIndex(customers) : [],
);

export const selectIsCustomerLimitReached = (state: RootState) =>
  (selectCustomers(state)?.getAll().length ?? 0) >= LIMITS.MAX_CUSTOMERS;
