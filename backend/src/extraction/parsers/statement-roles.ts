import { createLabelPattern } from './labels';

/** What an amount on an earnings screen means. */
export type AmountRole =
  'netEarnings' | 'totalEarnings' | 'earnings' | 'payout' | 'component' | 'excluded' | 'unlabeled';

const EARNINGS =
  createLabelPattern(`earn, earnings, earned, income, revenue, you made, take home, zarob, przychod, dochod, einnahmen, verdien, umsatz,
  revenus, gains, chiffre d affaires, ganancia, ganaste, ingresos, ganhos, rendimento, guadagn, inkomsten, castig, venit, kazanc, pendapatan`);
const TOTAL = createLabelPattern('total, łaczn, całkowit, razem, suma, gesamt, summe, toplam, jumlah');
const NET = createLabelPattern(
  'net, nets, netto, netas, netos, netti, liquido, your, twoj, twoje, dein, deine, ihre, vos, tus, seus',
);
const PERIOD =
  createLabelPattern(`this week, this month, this dash, today, ^week$, diese woche, heute, cette semaine, esta semana, hoy, hoje,
  ten tydzien, tym tygodniu, dzisiaj`);
const PAYOUT = createLabelPattern('payout, payment, deposit, paid, wypłat, auszahlung, versement, virement, pago');
const EXCLUDED =
  createLabelPattern(`balance, wallet, available, pending, cash, withdraw, transfer, instant pay, fast pay, express pay, owe, owed,
  customer pa, customers pa, customer fare, customer price, rider pa, riders pa, rider fare, passenger pa, passengers pa, passenger fare,
  year to date, ytd, lifetime, all time, average, avg, per hour, per trip, per order, per delivery, per mile, hourly,
  goal, target, up to, saldo, gotow, oczekuj, do wypłac, wpłac, sredni, na godz, guthaben, kontostand, bargeld, barzahlung, durchschnitt,
  pro stunde, solde, especes, moyenne, efectivo, disponi, promedio, retirar, dinheiro`);
const COMPONENT =
  createLabelPattern(`tip, tips, fare, fares, fee, fees, base, bonus, promo, quest, boost, surge, peak, incentive, adjust, toll, tolls, tax, taxes, vat,
  commission, expense, refund, deduction, contribution, other, delivery pay, order pay, batch pay, dash pay, trip earning, ride earning, order earning,
  delivery earning, batch earning, miles, km, distance, hours, time, trips, orders, deliveries, points, rating,
  napiw, za dostaw, opłat, podat, korekt, prowizj, trinkgeld, gebuhr, steuer, provision, pourboire, frais, propina, tarifa, gorjeta`);
const EARLIER_PERIOD = createLabelPattern('last week, last month, previous');
const INCLUDING = createLabelPattern('inc, incl, including, inkl, with, after');

/** Classifies the output of `normalizeLabel`. */
export function classifyStatementLabel(label: string): AmountRole {
  if (EXCLUDED.test(label)) return 'excluded';
  if (COMPONENT.test(label) && !INCLUDING.test(label)) return 'component';
  if (EARLIER_PERIOD.test(label)) return 'unlabeled';
  const isEarnings = EARNINGS.test(label);
  const isPay = isEarnings || /\bpay\b/.test(label);
  if (isPay && NET.test(label)) return 'netEarnings';
  if (isPay && TOTAL.test(label)) return 'totalEarnings';
  if (isEarnings) return 'earnings';
  if (PAYOUT.test(label)) return 'payout';
  return TOTAL.test(label) || PERIOD.test(label) ? 'earnings' : 'unlabeled';
}
