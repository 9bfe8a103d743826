import { getYearPeriod } from '../../dates';
import { sumBy } from '../../money';
import { buildBalanceSheet } from '../books/statements';
import type { TaxCalculation } from '../filing/calculation';
import { buildDate, buildMonthDay, type XmlTree } from './elements';

/** 貸借対照表 of 青色申告決算書. */
export function buildBalanceSheetElement({ source, books, profitAndLoss }: TaxCalculation): XmlTree {
  const { from, to } = getYearPeriod(source.year);
  const { opening, closing } = books;
  const { assets, liabilitiesAndEquity } = buildBalanceSheet(books);
  const unprintedAssets = assets.filter(({ account }) => account === '一括償却資産' || account === '立替金');
  return {
    AMG00010: buildDate(to),
    AMG00020: {
      AMG00025: unprintedAssets.map((row) => ({
        AMG00030: row.account,
        AMG00220: row.opening,
        AMG00420: row.closing,
      })),
      AMG00040: {
        AMG00050: buildMonthDay(from),
        AMG00060: opening.現金,
        AMG00090: opening.普通預金,
        AMG00110: opening.売掛金,
        AMG00190: opening.車両運搬具,
        AMG00200: opening.工具器具備品,
        AMG00230: sumBy(assets, (row) => row.opening),
      },
      AMG00240: {
        AMG00250: buildMonthDay(to),
        AMG00260: closing.現金,
        AMG00290: closing.普通預金,
        AMG00310: closing.売掛金,
        AMG00390: closing.車両運搬具,
        AMG00400: closing.工具器具備品,
        AMG00430: closing.事業主貸,
        AMG00440: sumBy(assets, (row) => row.closing),
      },
    },
    AMG00450: {
      AMG00490: {
        AMG00500: buildMonthDay(from),
        AMG00530: opening.借入金,
        AMG00540: opening.未払金,
        AMG00600: opening.元入金,
        AMG00610: sumBy(liabilitiesAndEquity, (row) => row.opening),
      },
      AMG00620: {
        AMG00630: buildMonthDay(to),
        AMG00660: closing.借入金,
        AMG00670: closing.未払金,
        AMG00730: closing.事業主借,
        AMG00740: closing.元入金,
        AMG00750: profitAndLoss.profit,
        AMG00760: sumBy(liabilitiesAndEquity, (row) => row.closing),
      },
    },
  };
}
