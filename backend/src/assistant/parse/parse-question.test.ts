import { TZDate } from '@date-fns/tz';
import { createDefaultCategories } from '@roadtally/domain/records/default-categories';
import { describe, expect, it } from 'vitest';

import { getDayRange } from '../periods/date-ranges';
import type { Metric, Query, Selection } from '../query';
import { parseQuestion } from './parse-question';

const today = new TZDate(2026, 5, 17, 18, 'America/Chicago');
const createRecords = (...names: string[]) => names.map((name) => ({ id: name, name }));
const context = {
  today,
  allTime: getDayRange(today, today),
  currency: 'USD',
  platforms: createRecords('Uber', 'Uber Eats', 'DoorDash', 'Lyft', 'Just Eat', '99'),
  categories: createDefaultCategories((key) => key),
  goals: createRecords('Emergency fund', 'New tires', 'Tax', 'Insurance'),
};

const formatMetric = ({ measure, per }: Metric) => (per ? `${measure}/${per}` : measure);

function formatFilters({ platforms, categories, weekdays }: Selection) {
  const names = [platforms, categories].map((filter) => filter && `${filter.isExcluded ? 'not ' : ''}${filter.name}`);
  return [...names, weekdays?.name].filter(Boolean).map((name) => `[${name}]`);
}

function listQueryParts(query: Query) {
  if (query.type === 'limits') return [query.kind, query.categories?.name];
  if (query.type === 'goals') return [query.goals?.name, query.range?.label];
  const filters = formatFilters(query.selection);
  if (query.type === 'share') return [query.part, ...filters, 'of', query.whole];
  if (query.type === 'ranking')
    return [query.rankings[0].order, formatMetric(query.rankings[0].metric), ...filters, 'by', query.dimension];
  const metrics = query.metrics.map(formatMetric);
  if (query.type === 'comparison') return [metrics[0], ...filters, query.isSum ? 'summed over' : 'across', query.axis];
  return [...metrics, ...filters, query.type === 'breakdown' && `by ${query.dimension}`];
}

/** Each value lists questions separated by "|". */
const QUESTIONS_BY_QUERY = {
  'totals income': `how much did i make today | What'd I pull in this past week? | yesterday's takings | earnings ytd |
    What's my gross for May? | Hi! Can you tell me how much I earned on June 3rd? Thanks | how mcuh did i ern last wek |
    how much was I paid last week | income before expenses | how many dollars did I make | how mich did i make lasr week`,
  'totals net': `whats my take-home this month | What did I clear last week after expenses? | How much did I keep? |
    Am I making money? | revenue minus expenses in April | what's my net income | waht was my proffit last mnth |
    what did i actually earn in may after all my costs | did I break even yesterday`,
  'totals expense': 'what were my outgoings in April | How much did I spend altogether? | totl expences this monht',
  'totals expense [fuel]': `how much did I spend on gas | petrol spend in April? | How much has fuel cost me this year? |
    how much did I drop on gas this wk | how much did i spnd on feul | how much have i blown on gas`,
  'totals expense [insurance]': 'what did I pay for insurance in may | insurence costs this year',
  'totals expense [other]': 'how much did I spend on other | spending in the Other category',
  'totals expense [not fuel]': 'expenses excluding fuel | what did I spend not counting gas',
  'totals net [fuel]': "what's my income minus my fuel costs | howmuch did I make after gas lastweek",
  'totals net [fuel and tolls]': 'what are my earnings after fuel and tolls in May',
  'totals income [Uber]': 'How much did Uber pay me? | uber last week | can u tell me how much i made on uber pls',
  'totals income [Uber Eats]': 'how much did I make on Uber Eats | ubereats earnings | uber-eats pay last week',
  'totals income [DoorDash]': 'door dash earnings | how much did i get from doordash | income from Doordahs',
  'totals income [Just Eat]': 'how much did I make on just eat',
  'totals income [99]': 'how much did I make on 99',
  'totals income [not Uber]': 'how much did I make from everything except Uber',
  'totals distance': 'How far did I drive yesterday | whats my mileage for the year | how many milse did i drve',
  'totals duration': 'How many hrs have I clocked | how long was I on the road | how much time did I spend driving',
  'totals shiftCount': 'how many shifts have I done this month | How many times did I work last week?',
  'totals workedDayCount': 'how many days did I work last month',
  'totals expenseCount [fuel]': 'how many times did I fill up in May',
  'totals income/hour net/hour': "what's my hourly rate | How much do I make an hour? | $/hr last week",
  'totals net/hour': "What's my pay per hour after expenses? | What was my net profit per hour last month?",
  'totals expense/distance [fuel]': 'how much does gas cost me per mile',
  'totals income/day': "what's my average daily income | what do I make on an average day",
  'totals income/week': 'how much do I usually make in a week | average weekly earnings',
  'totals income/week net/week': 'what is my average week so far',
  'totals income/day [Saturdays]': 'how much do i usually make on saturday',
  'totals expense/purchase': 'what was my average expense in may',
  'totals expense/day': 'average expense per day',
  'totals duration/shift': 'How long is my average shift? | average shift length',
  'totals income expense': 'income and expenses last week | how much did I earn and spend in May',
  'totals income expense net': 'total earned vs total spent | my earnings, expenses and net profit',
  'totals income duration': 'How much did I earn last week and how many hours did I work?',
  'latestShift duration': 'how long was my last shift',
  'ranking highest income by platform': `Which platform earned most last week? | who paid me the most in May |
    best paying app | Where did most of my money come from? | What's my #1 platform? | most profitable platform |
    wich platfrom payed most last mounth | is Uber my best platform`,
  'ranking lowest income by platform': 'which of my apps earned the least | Which platform is my worst?',
  'ranking highest income/hour by platform': 'Which app pays best per hour?',
  'ranking highest expense by category': 'what was my biggest expense | what do I spend the most on',
  'ranking highest income by day':
    "best day last month | what's the most I've ever made in a day | when did I earn most",
  'ranking highest income by weekday': 'best day of the week | what day do I make the most money',
  'ranking highest expense by month': 'my worst month for spending | most expensive month',
  'ranking lowest income by week': 'What was my lowest-earning week? | slowest week this year',
  'ranking highest duration by shift': 'what was my longest shift',
  'breakdown expense by category': `where is my money going | break down my expenses |
    What did I spend my money on? | where does my money mostly go`,
  'breakdown income by platform': 'how much did each platform pay me | rank my platforms by income',
  'breakdown income by month': 'monthly income this year | How much did I earn each month?',
  'comparison income across range': `did I make more this week than last week | income this month vs last |
    Compare my income this week with last week | Am I earning more than last month? |
    has my income gone up since last month |
    How did my earnings change from March to April? | what did I make last week compared to the week before`,
  'comparison expense [fuel] across range': 'did my fuel spending go up from April to May',
  'comparison income [Uber and Uber Eats] across platforms':
    'uber vs uber eats | Did I earn more on Uber or Uber Eats?',
  'comparison income [Uber and Lyft] across platforms': 'Compare Uber and Lyft from March to May',
  'comparison expense [tolls and parking] summed over categories': 'how much did I spend on tolls and parking',
  'share income [Uber] of income': 'what percent of my income came from Uber',
  'share expense [fuel] of expense': 'what share of my expenses is fuel',
  'share expense [fuel] of income': 'how much of my income goes to gas | fuel as a % of earnings',
  'share net of income': "what's my profit margin | what % of my income do i keep",
  limits: 'am I over budget | Am I close to any of my limits?',
  'limits fuel': `how much is left in my fuel budget | how much do I have left for gas |
    how much more can I spend on fuel before hitting my limit`,
  'limits month': 'how much can I still spend this month | how much of my monthly budget have I spent',
  goals: 'How are my savings goals doing? | how much have I put away so far',
  'goals Emergency fund': 'how far am I from my emergency fund goal | how much is in my emergency savings',
  'goals New tires': 'how much more do I need for new tires | progress on my tire goal | saved for new tyres',
  'goals Tax': 'how much have I saved for tax | how is my Tax goal doing',
  'goals Insurance': 'how much have I saved for insurance',
  'goals last month': 'how much did i save last month',
};

describe.each(Object.entries(QUESTIONS_BY_QUERY))('%s', (expectedQuery, questions) => {
  it.each(questions.split('|').map((question) => question.trim()))('%s', (question) => {
    const { query } = parseQuestion(question, context);
    expect([query.type, ...listQueryParts(query)].filter(Boolean).join(' ')).toBe(expectedQuery);
  });
});
