import type { XmlTree } from '@hakobicho/domain/tax/etax/elements';
import { create } from 'xmlbuilder2';

export function serializeXml(tree: XmlTree): Uint8Array {
  return Buffer.from(create({ version: '1.0', encoding: 'UTF-8' }, tree).end({ wellFormed: true }));
}
