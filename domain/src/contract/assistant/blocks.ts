import { z } from 'zod';

export const METRICS = ['sales', 'expenses', 'profit', 'distance', 'deliveries', 'hours'] as const;
export type Metric = (typeof METRICS)[number];

const figure = z.object({
  kind: z.enum([...METRICS, 'unpaid', 'overdue']),
  label: z.string(),
  value: z.number(),
  /** `value` with its unit. */
  text: z.string(),
  note: z.string().optional(),
});

const tableRow = z.object({
  cells: z.array(z.string()),
  /** A second line under the first cell. */
  note: z.string().optional(),
  /** Between 0 and 1, drawn as a bar. */
  share: z.number().optional(),
  isAlert: z.boolean().optional(),
  invoiceId: z.string().optional(),
});

/** One part of a chat message. Its text is in the language of the request. */
export const chatBlock = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('text'),
    text: z.string(),
    /** The period and the filters that the answer used. */
    conditions: z.string().optional(),
  }),
  z.object({ type: z.literal('numbers'), figures: z.array(figure) }),
  z.object({
    type: z.literal('chart'),
    labels: z.array(z.string()),
    name: z.string(),
    /** One per label. */
    values: z.array(z.number()),
  }),
  z.object({ type: z.literal('table'), columns: z.array(z.string()), rows: z.array(tableRow) }),
  z.object({ type: z.literal('file'), name: z.string(), format: z.enum(['csv', 'pdf']) }),
  z.object({ type: z.literal('letter'), subject: z.string(), body: z.string() }),
  /** Pressing an option sends its `text` as the next request. */
  z.object({
    type: z.literal('choices'),
    options: z.array(z.object({ label: z.string(), text: z.string() })),
  }),
  z.object({ type: z.literal('upgrade') }),
]);

type AnyBlock = z.output<typeof chatBlock>;
export type ChatBlock<Type extends AnyBlock['type'] = AnyBlock['type']> = Extract<AnyBlock, { type: Type }>;
