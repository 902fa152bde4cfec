import type { SampleArticle } from '../articles';

export const growth: SampleArticle[] = [
  {
    by: 'tidepool',
    when: { hours: 6 },
    title: 'I was charging people for using my product properly',
    body: `For its first eleven months Tidepool cost 50 cents a check. It seemed fair: watch more jobs, pay more. It was also the reason that the product wasn’t working.

## The call that changed it

A customer lost a week of invoices to a job that had stopped. I asked why it had no check. She said, a little embarrassed, that they only monitored the *important* ones.

Nobody knows which job is important until it fails. My pricing made every customer place that bet, again and again, to save 50 cents.

## Three flat plans

Seven months ago I replaced it with Solo at $19, Team at $49 and Business at $149. Checks are unlimited. The plans differ in how many people can be woken up.

- The median account went from **9 checks to 46**.
- Monthly churn fell from **5.8% to 2.1%**.
- My cloud bill rose by $70, to **$310**.

An account with 46 checks catches a real failure in most months, and nobody cancels in a month when you saved them. MRR is now {mrr:tidepool}, and I have left my job.

## The question to ask

What does your happiest customer do a lot of? Don’t put the meter on that. Put it on something that grows when *they* do.`,
  },
  {
    by: 'cartwise',
    when: { days: 4 },
    title: 'A hundred checkouts, audited by hand',
    body: `Cartwise has never bought an advert. Our first customers came from the least scalable thing I could think of: I went shopping.

Each morning I picked one small shop, filled a basket on my phone and recorded myself trying to pay. Then I sent the owner the three worst moments, with no pitch. My signature had a link, and that was all.

## What came of it

Of 100 owners, 61 replied and 23 became customers. The faults hardly varied:

1. Shipping costs that appear on the last screen.
2. An account that you must make before you may pay.
3. A discount box, which sends people off to look for a code.

## The part that I didn’t plan

Owners forwarded the videos to the agencies that had built their shops. I expected anger. Instead the agencies asked whether they could use us for all of their clients.

It took me most of a year to listen. We opened the $399 Agency plan nine months ago, and you can find that month on our chart without a label. Agencies now bring in over half of our {mrr:cartwise} MRR.

I still do one audit a week. It is the only market research that has ever changed my mind.`,
  },
  {
    by: 'fieldwren',
    when: { days: 19 },
    title: 'A month in a plumber’s van',
    body: `Six months in, our numbers said that plumbers loved making quotes at nine in the evening. We nearly built a dark theme for them. Then I spent a month in the passenger seat and learned that they hated it: the app was just too slow to use at the door.

## What the numbers couldn’t show

- Boilers live in cellars, and cellars have no signal.
- One hand is always holding a torch.
- A quote given on the spot is accepted about twice as often as one sent that night.

We rewrote the quote screen to work offline, with one thumb. It went from 23 taps to 6. The share of quotes sent from the customer’s address rose from 14% to 71%.

## How to get invited

Ask a customer, bring lunch and carry things. Don’t demonstrate, and don’t help when they get stuck, however much it hurts. Write down what they do *just before* and *just after* they use your product, because that is your roadmap.

Everyone who joins Fieldwren now spends their first week in a van. That includes the accountant.`,
  },
];
