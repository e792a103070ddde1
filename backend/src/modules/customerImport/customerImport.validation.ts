import { z } from 'zod';

import { customerFieldsSchema } from '../customers/customers.validation.js';

export const MAX_PREVIEW_ROWS = 10;
export const MAX_LISTED_ROWS = 100;
export const MAX_ENCODING_SAMPLES = 6;
const MAX_COLUMNS_PER_FIELD = 20;

const columnIndexesSchema = z.array(z.int().min(0)).max(MAX_COLUMNS_PER_FIELD).default([]);

const columnMappingSchema = z
  .strictObject({
    name: columnIndexesSchema,
    phone: columnIndexesSchema,
    email: columnIndexesSchema,
    address: columnIndexesSchema,
    lat: columnIndexesSchema,
    lng: columnIndexesSchema,
  })
  .meta({
    id: 'ColumnMapping',
    description:
      'Column indexes for each field. `name` and `address` join their columns in order; the others take the first value. ' +
      'In `name`, a full-name column replaces the other columns, and a company column is the last resort.',
  });

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('is not valid JSON');
    return z.NEVER;
  }
});

/** Strict, so that a misspelled `dryRun` is an error and not an import. */
export const importOptionsSchema = z.strictObject({
  mapping: jsonTextSchema
    .pipe(columnMappingSchema)
    .optional()
    .describe('A ColumnMapping as JSON. It replaces the detected mapping.'),
  dryRun: z.stringbool().optional().describe('`true` returns the report and adds nothing.'),
});

const fieldSchema = columnMappingSchema.keyof().meta({ id: 'CustomerImportField' });
const rowNumberSchema = z.int().describe('Counts from 1, as a spreadsheet does.');

const problemSchema = z
  .object({
    rowNumber: rowNumberSchema,
    field: z.union([fieldSchema, z.null()]).describe('Null when the reason concerns the whole row.'),
    reason: z
      .enum([
        'MISSING_NAME',
        'TOO_LONG',
        'INVALID_CHARACTER',
        'INVALID_EMAIL',
        'INVALID_COORDINATES',
        'ROUNDED_PHONE',
        'EXTRA_CELLS',
        'SUMMARY_ROW',
      ])
      .meta({
        id: 'CustomerImportProblemReason',
        description:
          'ROUNDED_PHONE: a spreadsheet saved the number as 1.8E+10. EXTRA_CELLS: the row is wider than the header. ' +
          'SUMMARY_ROW: the row starts with "Total".',
      }),
    value: z.string().describe('The start of the invalid value, or of the row.'),
  })
  .meta({ id: 'CustomerImportProblem' });

export const importReportSchema = z
  .object({
    dryRun: z.boolean(),
    headerRowNumber: z.int().nullable().describe('Rows above the header are titles. Null for a file with no header.'),
    columns: z.array(
      z.object({ index: z.int(), header: z.string(), sample: z.string() }).meta({ id: 'CustomerImportColumn' }),
    ),
    mapping: columnMappingSchema,
    preview: z
      .array(z.object({ rowNumber: rowNumberSchema, ...customerFieldsSchema.shape }))
      .describe(`The first ${MAX_PREVIEW_ROWS} rows without a problem.`),
    encodingSamples: z
      .array(z.string())
      .describe(
        `Up to ${MAX_ENCODING_SAMPLES} non-ASCII words of new customers. If they are garbled, save the file as UTF-8.`,
      ),
    rowCount: z.int().describe('Equals newCount + duplicateCount + problemCount.'),
    newCount: z.int().describe('Customers added, or that a dry run would add.'),
    duplicateCount: z.int(),
    problemCount: z.int(),
    omittedValueCount: z.int(),
    duplicates: z
      .array(z.object({ rowNumber: rowNumberSchema, name: z.string() }))
      .describe('Rows that match a stored customer or an earlier row. They are skipped.'),
    problems: z.array(problemSchema).describe('Skipped rows. Importing the corrected file adds only these.'),
    omittedValues: z
      .array(z.object({ rowNumber: rowNumberSchema, field: fieldSchema, value: z.string() }))
      .describe('Values that are not stored: a second phone number or email address, or a new detail of a duplicate.'),
  })
  .meta({ id: 'CustomerImportReport', description: `Each list of rows holds at most ${MAX_LISTED_ROWS} entries.` });

export type ColumnMapping = z.infer<typeof columnMappingSchema>;
export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type ImportProblem = z.infer<typeof problemSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;
export type OmittedValue = ImportReport['omittedValues'][number];
