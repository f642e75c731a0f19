import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { addSeconds, subMinutes } from 'date-fns';

import type { TestStore } from './accounts';
import { BUCKET_URL } from './addresses';
import { insertRows, runSql } from './database';

const FOOTAGE_PATH = path.join(__dirname, '../../server/dev/demo/footage/114-void-counter');
const FOOTAGE_DURATION_SECONDS = 16;
const ALERT_TYPES_BY_EVENT_KIND = { no_sale: 'no_sale', void: 'void', refund: 'refund', override: 'price_override' };

/** A sale whose second line is voided 8 s into the clip. */
const VOIDED_SALE = {
  lines: [
    { description: 'Coffee 16 oz', unit_price_cents: 179 },
    { description: 'Carton, menthol 100s', unit_price_cents: 4299, flag: 'void' },
  ],
  events: [
    { kind: 'scan', offsetSeconds: 1, lineIndex: 0 },
    { kind: 'scan', offsetSeconds: 4, lineIndex: 1 },
    { kind: 'void', offsetSeconds: 8, lineIndex: 1 },
    { kind: 'tender', offsetSeconds: 13 },
  ],
  tenders: [{ kind: 'cash', amount_cents: 179 }],
  clips: [{}],
};

/** Each record overrides the default columns of one row. A clip's `videoPath` replaces the demo footage. */
interface TransactionOptions {
  startedAt?: Date;
  transaction?: Record<string, unknown>;
  lines?: Record<string, unknown>[];
  events?: { kind: string; offsetSeconds: number; lineIndex?: number }[];
  tenders?: Record<string, unknown>[];
  clips?: Record<string, unknown>[];
}

const keysByFilePath = new Map<string, Promise<string>>();

async function uploadFile(filePath: string) {
  const key = `clips/${randomUUID()}${path.extname(filePath)}`;
  const response = await fetch(`${BUCKET_URL}/${key}`, { method: 'PUT', body: await readFile(filePath) });
  if (!response.ok) throw new Error(`upload of ${filePath} to key ${key} returned ${response.status}`);
  return key;
}

function getObjectKey(filePath: string) {
  if (!keysByFilePath.has(filePath)) keysByFilePath.set(filePath, uploadFile(filePath));
  return keysByFilePath.get(filePath);
}

async function buildRows(store: TestStore, options: TransactionOptions) {
  const { startedAt = subMinutes(new Date(), 1), lines, events, tenders, clips } = { ...VOIDED_SALE, ...options };
  const id = randomUUID();
  const buildRow = (columns) => ({ id: randomUUID(), transaction_id: id, ...columns });

  const lineRows = lines.map((line, index) =>
    buildRow({ seq: index + 1, qty: 1, flag: 'none', line_total_cents: line.unit_price_cents, ...line }),
  );
  const flaggedEvents = events.filter(({ kind }) => kind in ALERT_TYPES_BY_EVENT_KIND);
  const clipRows = clips.map(async ({ videoPath = `${FOOTAGE_PATH}.mp4`, ...columns }) =>
    buildRow({
      camera_label: 'Counter',
      starts_at: startedAt,
      duration_s: FOOTAGE_DURATION_SECONDS,
      status: 'ready',
      video_key: await getObjectKey(videoPath),
      thumb_key: await getObjectKey(`${FOOTAGE_PATH}.jpg`),
      ...columns,
    }),
  );

  return {
    transactions: [
      {
        id,
        store_id: store.id,
        register_id: store.register.id,
        cashier_id: store.cashier.id,
        started_at: startedAt,
        ended_at: addSeconds(startedAt, FOOTAGE_DURATION_SECONDS),
        total_cents: 179,
        currency: 'USD',
        ...options.transaction,
      },
    ],
    receipt_lines: lineRows,
    tenders: tenders.map(buildRow),
    journal_events: events.map(({ kind, offsetSeconds, lineIndex }) =>
      buildRow({ kind, at: addSeconds(startedAt, offsetSeconds), receipt_line_id: lineRows[lineIndex]?.id }),
    ),
    clips: await Promise.all(clipRows),
    alerts: flaggedEvents.map(({ kind, offsetSeconds, lineIndex }) =>
      buildRow({
        store_id: store.id,
        type: ALERT_TYPES_BY_EVENT_KIND[kind],
        raised_at: addSeconds(startedAt, offsetSeconds),
        amount_cents: lineRows[lineIndex]?.line_total_cents ?? 0,
      }),
    ),
  };
}

/** Writes transactions as a store platform does: uploads, then plain inserts, with one alert per flagged event. */
export async function writeTransactions(store: TestStore, optionsList: TransactionOptions[]) {
  const rowSets = await Promise.all(optionsList.map((options) => buildRows(store, options)));
  const tables = Object.keys(rowSets[0]);
  await insertRows(Object.fromEntries(tables.map((table) => [table, rowSets.flatMap((rows) => rows[table])])));
  return rowSets.map(({ transactions, alerts, clips }) => ({ id: transactions[0].id, alerts, clips }));
}

export async function writeTransaction(store: TestStore, options: TransactionOptions = {}) {
  const [transaction] = await writeTransactions(store, [options]);
  return transaction;
}

export async function setClipStatus(clipId: string, status: string) {
  await runSql(`UPDATE clips SET status = '${status}' WHERE id = '${clipId}'`);
}
