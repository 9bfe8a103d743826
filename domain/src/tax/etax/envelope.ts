import { getYearPeriod } from '../../dates';
import type { TaxCalculation } from '../filing/calculation';
import { OCCUPATION } from '../forms/documents';
import type { FilerDetails } from '../forms/form';
import { toEtaxText } from './characters';
import {
  buildCode,
  buildDate,
  buildReference,
  buildYear,
  type EtaxForm,
  removeEmptyElements,
  type XmlTree,
  type XmlValue,
} from './elements';
import type { EtaxFormat, EtaxId } from './versions';

const NAMESPACE_ROOT = 'http://xml.e-tax.nta.go.jp/XSD';
const FINAL_RETURN_CODE = 1;
const ORDINARY_DEPOSIT_CODE = 1;

const PROCEDURES = {
  RKO0010: { namespace: 'shotoku', name: '所得税及び復興特別所得税申告' },
  RSH0010: { namespace: 'shohi', name: '消費税及び地方消費税申告(一般・個人)' },
  RSH0030: { namespace: 'shohi', name: '消費税及び地方消費税申告(簡易課税・個人)' },
};
export type ProcedureId = keyof typeof PROCEDURES;

export interface EtaxContext {
  calculation: TaxCalculation;
  filer: FilerDetails;
  format: EtaxFormat;
}

/** The name's suffix, such as 銀行 or 支店, becomes a code: its position in `suffixes`, from 1. */
function buildSuffixedName(
  name: string,
  attribute: string,
  suffixes: string[],
  defaultSuffix: string,
): XmlTree {
  const suffix = suffixes.find((candidate) => name.endsWith(candidate));
  const stem = suffix ? name.slice(0, -suffix.length) : name;
  return { [attribute]: suffixes.indexOf(suffix ?? defaultSuffix) + 1, '#': toEtaxText(stem || name, 15) };
}

function buildRefundAccount({ bankName, branchName, accountNumber }: FilerDetails): XmlValue {
  if (!accountNumber) return undefined;
  return {
    'gen:kinyukikan_NM': buildSuffixedName(
      bankName,
      '@kinyukikan_KB',
      ['銀行', '金庫', '組合', '農協', '漁協'],
      '銀行',
    ),
    'gen:shiten_NM': buildSuffixedName(
      branchName,
      '@shiten_KB',
      ['本店', '支店', '本所', '支所', '出張所'],
      '支店',
    ),
    'gen:yokin': ORDINARY_DEPOSIT_CODE,
    'gen:koza': accountNumber,
  };
}

export function buildRefundAccountReference({ accountNumber }: FilerDetails, payable: number): XmlValue {
  return accountNumber !== null && payable < 0 && buildReference('KANPU_KINYUKIKAN');
}

/** The IT section: values that every form points to. */
function buildSharedValues(
  procedureId: ProcedureId,
  { calculation: { source }, filer }: EtaxContext,
): XmlTree {
  const isIncomeTax = procedureId === 'RKO0010';
  const period = getYearPeriod(source.year);
  const values = removeEmptyElements({
    ZEIMUSHO: { 'gen:zeimusho_CD': filer.taxOfficeCode, 'gen:zeimusho_NM': filer.taxOfficeName },
    NOZEISHA_ID: filer.etaxUserNumber,
    NOZEISHA_NM_KN: filer.nameKana.replaceAll(' ', '\u3000'),
    NOZEISHA_NM: toEtaxText(filer.name, 30),
    NOZEISHA_ZIP: { 'gen:zip1': filer.postalCode.slice(0, 3), 'gen:zip2': filer.postalCode.slice(3) },
    NOZEISHA_ADR: toEtaxText(filer.address, 100),
    NOZEISHA_YAGO: toEtaxText(source.business.name, 30) || OCCUPATION,
    BIRTHDAY: isIncomeTax && buildDate(filer.birthDate),
    SHOKUGYO: isIncomeTax && OCCUPATION,
    KANPU_KINYUKIKAN: buildRefundAccount(filer),
    TETSUZUKI: { procedure_CD: procedureId, procedure_NM: PROCEDURES[procedureId].name },
    NENBUN: isIncomeTax && buildYear(source.year),
    KAZEI_KIKAN_FROM: !isIncomeTax && buildDate(period.from),
    KAZEI_KIKAN_TO: !isIncomeTax && buildDate(period.to),
    SHINKOKU_KBN: buildCode(FINAL_RETURN_CODE),
  });
  return Object.fromEntries(
    Object.entries(values).map(([id, value]) => [
      id,
      { '@ID': id, ...(typeof value === 'string' ? { '#': value } : (value as XmlTree)) },
    ]),
  );
}

/** The e-Tax software rejects any other shape, although the schema accepts it. */
function buildCatalog(forms: EtaxForm[], hasCoverSheet: boolean): XmlTree {
  const buildDescription = (id: string): XmlTree => ({ 'rdf:description': { '@about': `#${id}` } });
  const report = {
    '@id': 'REPORT',
    SEND_DATA: {},
    IT_SEC: buildDescription('IT'),
    FORM_SEC: { 'rdf:Seq': { 'rdf:li': forms.map(({ id }) => buildDescription(`${id}-1`)) } },
    TENPU_SEC: {},
    XBRL_SEC: {},
    XBRL2_1_SEC: {},
    SOFUSHO_SEC: hasCoverSheet ? buildDescription('TEA060-1') : {},
    ATTACH_SEC: {},
    CSV_SEC: {},
  };
  return {
    '@id': 'CATALOG',
    'rdf:RDF': { '@xmlns:rdf': 'http://www.w3.org/1999/02/22-rdf-syntax-ns#', 'rdf:description': report },
  };
}

/** Numbers a form's sheets, which are named `<form id>-<n>` and may repeat. */
function numberPages({ id, content }: EtaxForm): XmlTree {
  let pageNumber = 0;
  return Object.fromEntries(
    Object.entries(removeEmptyElements(content)).map(([name, value]) => [
      name,
      name.startsWith(`${id}-`)
        ? [value as XmlTree | XmlTree[]].flat().map((page) => ({ '@page': ++pageNumber, ...page }))
        : value,
    ]),
  );
}

export function buildEnvelope(procedureId: ProcedureId, context: EtaxContext, forms: EtaxForm[]): XmlTree {
  const {
    calculation,
    filer,
    format: { versions },
  } = context;
  const hasCoverSheet = procedureId === 'RKO0010';
  const buildAttributes = (id: EtaxId): XmlTree => ({
    '@VR': versions[id],
    '@id': `${id}-1`,
    '@page': 1,
    '@sakuseiDay': calculation.source.today,
    '@sakuseiNM': toEtaxText(filer.name, 30),
    '@softNM': 'はこび帳',
  });
  const contents = {
    '@id': 'CONTENTS',
    IT: { '@VR': versions.IT, '@id': 'IT', ...buildSharedValues(procedureId, context) },
    ...Object.fromEntries(
      forms.map((form) => [form.id, { ...buildAttributes(form.id), ...numberPages(form) }]),
    ),
    ...(hasCoverSheet && {
      SOFUSHO: { '@xmlns': `${NAMESPACE_ROOT}/kyotsu`, '@fid': 'TEA060', ...buildAttributes('TEA060') },
    }),
  };
  return {
    DATA: {
      '@xmlns': `${NAMESPACE_ROOT}/${PROCEDURES[procedureId].namespace}`,
      '@xmlns:gen': `${NAMESPACE_ROOT}/general`,
      '@id': 'DATA',
      [procedureId]: {
        '@VR': versions[procedureId],
        '@id': procedureId,
        CATALOG: buildCatalog(forms, hasCoverSheet),
        CONTENTS: contents,
      },
    },
  };
}
