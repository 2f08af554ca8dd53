import { createLabelPattern } from './labels';

/** What the amount on a receipt line means. */
export type LineRole =
  | 'finalTotal'
  | 'total'
  | 'subtotal'
  | 'tax'
  | 'surcharge'
  | 'discount'
  | 'rounding'
  | 'cash'
  | 'payment'
  | 'change'
  | 'ignored'
  | 'item';

const CURRENCY_WORD = /\b(?:rm|myr|usd|cad|gbp|eur|euro|chf|pln|aud|rs|inr|[sef])\b/g;
const TOTAL =
  createLabelPattern(`total, tot, ttl, summe$, summe inkl, gesamt, suma, sum, razem, jumlah, toplam, celkem, ukupno,
  yhteensa, osszesen, i alt, brutto, gross, ttc, balance, bal, ^net$, ^nett$, nett price, importe, importo`);
const TAX =
  createLabelPattern(`tax, taxes, taxe, sales tax, vat, gst, cst, hst, pst, qst, sst, cgst, sgst, tps, tvq, tvh, tva,
  mwst, ust, steuer, iva, btw, ptu, moms, mva, kdv, dph`);
const TAX_INCLUDED = createLabelPattern('inc, incl, inclu, inkl, with, w tax, after, ttc, avec, con iva');
const TAX_SHARE = createLabelPattern('total includes, total included, in total, includes, enthalt, davon, dont');

/** The first matching pattern decides. */
const SPECIFIC_ROLES: [LineRole, RegExp][] = [
  ['item', createLabelPattern('oil change, exchange, tenders, tenderloin')],
  [
    'ignored',
    createLabelPattern(`saving, saved, you save, points, punkte, rewards, suggest, total qty, tot qty, total quantity,
    total item, item count, new balance, card balance, remaining, available, previous, opening, closing, limit, price gal,
    per gal, per lit, unit price, cash back`),
  ],
  [
    'change',
    createLabelPattern(
      'change, refund due, chng, ruckgeld, wechselgeld, zuruck, rendu, monnaie, cambio, resto, troco, reszta, baki, wisselgeld, terug',
    ),
  ],
  [
    'subtotal',
    createLabelPattern(`subtotal, sub ttl, subtot, sbtl, sous total, zwischensumme, exc, excl, exclud, exclus, exkl, before, pre tax,
    netto, total net, ht, hors tax, taxable, imponib, net sales`),
  ],
  [
    'finalTotal',
    createLabelPattern(`grand total, total due, amount due, amt due, balance due, bal due, ^due$, total payable,
    amount payable, amt payable, net payable, to pay, please pay, total paid, rounded total, round d total, total rounded, amt rounded,
    after round, after adj, final total, nett total, gesamtbetrag, endbetrag, endsumme, rechnungsbetrag, zu zahlen, zahlbetrag, a payer,
    total ttc, a pagar, da pagare, complessivo, te betalen, do zapłaty, att betala`),
  ],
  [
    'rounding',
    createLabelPattern('rounding, rounded, round off, ^round$, rnd, adj, adjust, rundung, arrondi, afronding'),
  ],
];
const DISCOUNT = createLabelPattern(
  'discount, disc, coupon, voucher, promo, rebate, rabat, remise, rabais, descuento, sconto, korting',
);
const SURCHARGE = createLabelPattern(
  'tip, tips, gratuity, service, serv, svc, srv, surcharge, delivery, trinkgeld, pourboire, propina',
);
const CASH = createLabelPattern(
  'cash, tend, tender, received, ^bar$, bargeld, gegeben, especes, comptant, efectivo, contant, gotowka, tunai, dinheiro',
);
const PAYMENT =
  createLabelPattern(`visa, master, amex, american express, discover, maestro, debit, credit, card, cashless, contactless,
  interac, eftpos, girocard, ec, karte, carte, cb, tarjeta, karta, pin, paid, pay, payment, charged, amount, amt, sale, purchase,
  betrag, zahlung, bezahlt, montant, bedrag, pagamento, ^fee$, parking fee, ^fare$, entgelt, gebuhr`);

/** Classifies the output of `normalizeLabel`. */
export function classifyLabel(fullLabel: string): LineRole {
  const label = fullLabel.replace(CURRENCY_WORD, '').replace(/ +/g, ' ').trim();
  const specificRole = SPECIFIC_ROLES.find(([, pattern]) => pattern.test(label))?.[0];
  if (specificRole !== undefined) return specificRole;

  const isInclusiveTotal = TAX_INCLUDED.test(label) && (TOTAL.test(label) || PAYMENT.test(label));
  if (isInclusiveTotal && !TAX_SHARE.test(label)) return 'total';
  if (TAX.test(label)) return 'tax';
  if (DISCOUNT.test(label)) return 'discount';
  if (SURCHARGE.test(label)) return 'surcharge';
  if (CASH.test(label)) return 'cash';
  if (TOTAL.test(label)) return 'total';
  return PAYMENT.test(label) ? 'payment' : 'item';
}

export function isTotalRole(role: LineRole): boolean {
  return role === 'total' || role === 'finalTotal';
}
