import type { SampleArticle } from '../articles';

export const lessons: SampleArticle[] = [
  {
    by: 'standfast',
    when: { days: 6 },
    title: 'My chart goes down, and I’m leaving it up',
    body: `Standfast has lost about a third of its revenue since its peak. It stands at {mrr:standfast}, and anyone can see the slope on our page. Friends have asked why I don’t disconnect the billing source.

## What happened

We sold stand-ups for remote teams, and our largest customers stopped being remote. No feature would have kept them. I shipped fourteen anyway, because building felt better than asking.

When I finally rang 30 former customers, 22 said the same sentence: “We just do it in the room now.”

## Who stayed

Agencies. Their people are spread over clients as well as time zones, and they paste our summaries into their weekly reports. They churn at 1% a month, against 7% for everyone else. I had never once written a page for them.

## Why the chart stays

When mine turned, I went looking for others like it and found only rockets. I decided that I was the only one failing, and lost a season to that idea.

A product that pays two salaries on a $340 cloud bill is still a good thing to have made. If your line is bending too, ring the people who left. Do it this week.`,
  },
  {
    by: 'replyard',
    when: { days: 13 },
    title: 'The $90,000 contract that we turned down',
    body: `Replyard is a shared inbox for teams of three, at $36 a month. Last year an insurer offered us $90,000 a year for 400 seats. It took us nine days to say no.

## We priced the yes

| They needed | Weeks |
| --- | ---: |
| Roles and permissions | 8 |
| Single sign-on | 3 |
| Audit log | 4 |
| Security review | 6 |

That is 21 weeks for two people, and each item adds a settings page that our 750 small teams would have to walk past. One customer would also have been over a fifth of our revenue, with a renewal date.

## What it cost

I won’t pretend that virtue was rewarded. We have been flat at around {mrr:replyard} for months, and that contract would have been growth.

But we both work four days a week, support takes an hour a day, and no single email can ruin our year. We wrote that down as the goal before we had any customers. It helps to decide what enough is while nobody is offering you more.`,
  },
  {
    by: 'inktrace',
    when: { days: 36 },
    title: 'Teachers were our whole marketing plan, by accident',
    body: `For a year I advertised 墨迹 Inktrace to learners. Each one cost about $31 to find and paid $6 a month for four months. You can do that sum faster than I did.

Then 28 people signed up from one town in ten minutes. I assumed fraud. It was an evening class.

## What the teacher wanted

Not a dashboard. She wanted to paste in this week’s characters and get a link. Marking handwriting took up her Sundays, and on paper she could see only the shape, never the order of the strokes. 永 can look perfect and be written backwards.

I built the link in two days and made it free for teachers, for ever.

- A teacher brings **19 learners** a term, on average.
- About **a third** keep paying after the course ends.
- Teachers tell other teachers, which no learner ever did.

I have switched the adverts off. Look through your sign-ups for a clump, because somebody is standing in the middle of it.`,
  },
];
