import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import type { JobStatus } from '../../types/api.generated';

export const SEED_PASSWORD = 'spokeday-dev';

export const SEED_USERS = [
  { displayName: 'Alex Rivera', email: 'alex@example.com' },
  { displayName: 'Sam Okafor', email: 'sam@example.com' },
  { displayName: 'Priya Nair', email: 'priya@example.com' },
  { displayName: 'Jonas Weber', email: 'jonas@example.com' },
];

export interface SeedOrganization {
  name: string;
  managerName: string;
  mechanicNames: string[];
}

export const SEED_ORGANIZATIONS: SeedOrganization[] = [
  { name: 'Lakeside Cycles', managerName: 'Alex Rivera', mechanicNames: ['Sam Okafor', 'Priya Nair', 'Jonas Weber'] },
  { name: 'Millbrook Bike Works', managerName: 'Priya Nair', mechanicNames: ['Alex Rivera', 'Sam Okafor'] },
];

export const ITEM_TITLES_BY_TEMPLATE: Record<string, string[]> = {
  'Tune-up': ['Adjust brakes', 'Index gears', 'Lubricate chain', 'Check tires and pressure', 'Test ride'],
  'Brake service': ['Replace pads', 'Clean and true rotors', 'Bleed brakes', 'Bed in and test'],
  'Full service': [
    'Wash and inspect frame',
    'Degrease drivetrain',
    'Replace cables',
    'Service headset and bottom bracket',
    'True wheels',
    'Adjust brakes and gears',
    'Check bolt torque',
    'Test ride',
  ],
};

type AddressRow = Record<'LON' | 'LAT' | 'NUMBER' | 'STREET' | 'CITY', string>;

export type CustomerRow = Record<'organization' | 'name' | 'phone' | 'email' | 'address', string>;

export interface JobRow {
  organization: string;
  customer: string;
  bike: string;
  /** A day offset from today and a local time, as in "-2 09:30", or empty. So is `dropoff`. */
  collection: string;
  dropoff: string;
  mechanic: string;
  status: JobStatus;
  /** The name of a template, or item titles separated by semicolons. */
  checklist: string;
  requirements: string;
  internalNote: string;
  customerNote: string;
  report: string;
}

export const ADDRESSES_PATH = path.join(__dirname, 'addresses.csv');

const readRows = <Row>(filePath: string) => parse(readFileSync(filePath), { columns: true }) as Row[];

export const ADDRESS_ROWS = readRows<AddressRow>(ADDRESSES_PATH);
export const CUSTOMER_ROWS = readRows<CustomerRow>(path.join(__dirname, 'customers.csv'));
export const JOB_ROWS = readRows<JobRow>(path.join(__dirname, 'jobs.csv'));
