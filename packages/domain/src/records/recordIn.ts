import { refuse, type RowReader } from '../commands/define';
import type { Template } from '../forms/model';
import type { Item } from '../items/model';
import type { Workflow } from '../workflows/model';
import type { ItemRecord } from './model';

export function recordIn(docs: RowReader, item: Item, recordId: string): ItemRecord {
  const record = docs.get('records', recordId);
  return record?.itemId === item.id ? record : refuse(`That record is not on ${item.number}.`);
}

export function currentRecord(docs: RowReader, item: Item): ItemRecord | null {
  return item.current && recordIn(docs, item, item.current.recordId);
}

export function templateIn(docs: RowReader, templateId: string): Template {
  return docs.get('templates', templateId) ?? refuse('That form has not been published.');
}

export function workflowIn(docs: RowReader, workflowId: string): Workflow {
  return docs.get('workflows', workflowId) ?? refuse('That workflow has not been published.');
}

export function firstStage(docs: RowReader, { workflowId }: Template): string {
  return workflowIn(docs, workflowId).stages[0]?.key ?? refuse('That workflow has no stages.');
}
