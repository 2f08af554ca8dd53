import { eq } from 'drizzle-orm';

import type { Database, Topic } from './database';
import { localValues } from './schema/local';
import type { Writer } from './writer';

export interface LocalValue<Value> {
  topic: Topic;
  read: (db: Database) => Promise<Value>;
  write: (writer: Writer, value: Value) => Promise<void>;
}

/** Defines a typed JSON value that stays on this phone. `key` is part of the stored format. */
export function defineLocalValue<Value>(key: string, defaultValue: Value): LocalValue<Value> {
  const topic: Topic = `localValue:${key}`;
  return {
    topic,
    read: async (db) => {
      const [row] = await db.select().from(localValues).where(eq(localValues.key, key));
      return row === undefined ? defaultValue : (row.value as Value);
    },
    write: async (writer, value) => {
      await writer.tx
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
      writer.markChanged(topic);
    },
  };
}
