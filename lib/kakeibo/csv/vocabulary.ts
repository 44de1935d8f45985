// Words found in English, Italian, Spanish, French, German, Dutch and Japanese files.
import type { Category } from '../category';
import type { EntryType } from '../entry';
import { foldForSearch } from '../text';

/** Folds case, accents and punctuation: "Income/Expense" becomes "income expense". */
export function foldLabel(label: string): string {
  return foldForSearch(label)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

function splitTerms(terms: string): string[] {
  return terms.split(',').map(foldLabel);
}

/** Within a role, an earlier term is preferred when several columns match. */
export const HEADER_TERMS = {
  date: splitTerms(`date, transaction date, data operazione, data, fecha, datum, buchungstag,
    buchungsdatum, transactiedatum, boekdatum, 日付, 取引日, 利用日, 年月日, 日時, day, giorno,
    period, created, timestamp, time`),
  amount: splitTerms(`amount, importo, importe, montant, betrag, bedrag, 金額, 利用金額, monto,
    umsatz, ammontare, sum, cost, price, costo, prezzo, precio, prix, preis, cantidad, value,
    total`),
  outflow: splitTerms(`outflow, debit, money out, paid out, out, withdrawal, withdrawals, expense,
    expenses, spent, uscite, uscita, addebiti, dare, spesa, gasto, gastos, cargo, debe, dépense,
    dépenses, ausgabe, ausgaben, soll, debet, af, uitgaven, 支出, 出金, 出金額, 出金金額`),
  inflow: splitTerms(`inflow, credit, money in, paid in, in, deposit, deposits, income, received,
    entrate, entrata, accrediti, avere, ingreso, ingresos, abono, haber, recette, recettes,
    einnahme, einnahmen, haben, bij, inkomsten, 収入, 入金, 入金額, 入金金額`),
  type: splitTerms(`income expense, debit credit, credit debit, af bij, soll haben, 収入 支出, 収支,
    dr cr, cr dr, d c, s h, type, transaction type, kind, direction, tipo, sens, typ, art, soort,
    種別, 区分`),
  category: splitTerms(`category, category name, categoria, catégorie, kategorie, カテゴリ,
    カテゴリー, 大項目, 費目, 分類`),
  currency: splitTerms(`currency, currency code, divisa, moneda, devise, währung, munt, muntsoort,
    valuta, 通貨`),
  tags: splitTerms('tags, tag, labels, etichette, etiquetas, étiquettes, schlagwörter, タグ'),
  note: splitTerms(`note, notes, memo, description, title, payee, merchant, item, details, comment,
    comments, narrative, nota, descrizione, causale, beneficiario, notas, descripción, concepto,
    libellé, commentaire, notiz, beschreibung, verwendungszweck, empfänger, buchungstext,
    omschrijving, notitie, mededelingen, naam tegenpartij, メモ, 内容, 摘要, 備考, 品目`),
};

export const QUANTITY_TERMS = splitTerms(
  'quantity, qty, quantità, cantidad, quantité, menge, anzahl, aantal, 数量',
);
export const TOTAL_TERMS = splitTerms('total, totale, gesamt, summe, totaal, 合計');

const EXPENSE_TERMS = new Set([
  ...HEADER_TERMS.outflow,
  ...splitTerms('exp, dr, transfer out, spese, addebito'),
]);
const INCOME_TERMS = new Set([
  ...HEADER_TERMS.inflow,
  ...splitTerms('inc, cr, transfer in, accredito, revenu, revenus'),
]);

export function findEntryType(label: string): EntryType | null {
  const term = foldLabel(label);
  if (EXPENSE_TERMS.has(term)) return 'expense';
  return INCOME_TERMS.has(term) ? 'income' : null;
}

const CATEGORY_TERMS: [Category | 'income', string[]][] = [
  [
    'unexpected',
    splitTerms(`unexpected, emergency, repair, repairs, fines, imprevisti,
    riparazioni, multe, imprevistos, imprévus, unerwartet, unerwartetes, reparatur, onvoorzien,
    臨時, 臨時出費, 予想外, 特別費`),
  ],
  [
    'culture',
    splitTerms(`culture, books, education, music, cinema, museum, theatre, cultura, libri,
    istruzione, libros, educación, livres, kultur, bücher, bildung, cultuur, boeken, 教養, 書籍`),
  ],
  [
    'wants',
    splitTerms(`wants, restaurant, restaurants, dining, eating out, coffee, shopping,
    entertainment, clothes, travel, gifts, desideri, svago, ristoranti, regali, viaggi, ocio,
    deseos, caprichos, restaurantes, envies, loisirs, wünsche, freizeit, vrije tijd, optional,
    楽しみ, 浪費, 外食, 娯楽, 趣味`),
  ],
  [
    'needs',
    splitTerms(`needs, groceries, food, rent, housing, bills, utilities, transport, fuel,
    health, necessità, bisogni, spesa, alimentari, affitto, bollette, trasporti, salute,
    sopravvivenza, necesidades, supermercado, transporte, besoins, alimentation, bedarf,
    lebensmittel, miete, boodschappen, vervoer, 生活費, 必要, 食費, 日用品, 交通費`),
  ],
  [
    'income',
    splitTerms(`income, salary, wages, paycheck, entrata, entrate, stipendio, ingreso, ingresos,
    salario, nómina, salaire, revenu, revenus, gehalt, einnahme, einnahmen, salaris, inkomsten,
    収入, 給与, 給料`),
  ],
];

/** Expects the output of `foldLabel`, and matches whole words. */
export function containsTerm(foldedLabel: string, term: string): boolean {
  return ` ${foldedLabel} `.includes(` ${term} `);
}

export function findCategoryByName(name: string): Category | 'income' | null {
  const label = foldLabel(name);
  const match = CATEGORY_TERMS.find(([, terms]) => terms.some((term) => containsTerm(label, term)));
  return match?.[0] ?? null;
}

// Words for an ordinary payment by bank ("bonifico", "Überweisung") are left out on purpose.
export const TRANSFER_PATTERN =
  /^(?:(?:account |internal |incoming |outgoing )?transfers?\b|trasferiment|girocont|traspaso|transferencia$|transfert\b|virement interne|umbuchung|overboeking|振替)/i;

export const OPENING_BALANCE_PATTERN =
  /^(?:(?:starting|opening|initial) balance|saldo ini[zc]ial|solde initial|anfangssaldo|anfangsbestand|beginsaldo|(?:開始|初期|繰越)残高)/i;
