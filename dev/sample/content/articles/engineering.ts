import type { SampleArticle } from '../articles';

export const engineering: SampleArticle[] = [
  {
    by: 'voxnote',
    when: { days: 1, hours: 4 },
    title: 'We cut our cloud bill from $7,000 to $2,900',
    body: `When Harborhost went from $20 to $25 an instance, we were running 200 of them. A thousand dollars a month for nothing new was the push that we needed to read our own bill.

## Where the money went

| Each month | Before | After |
| --- | ---: | ---: |
| Compute | $5,000 | $1,900 |
| Database | $900 | $380 |
| Storage | $700 | $420 |
| Traffic | $400 | $200 |
| **Total** | **$7,000** | **$2,900** |

Transcription is steady, heavy work. We were paying for the freedom to scale to zero, and had not been near zero in two years. Ten rented machines at Ironshed now do the same job.

## The queue is a table

We dropped the managed queue too. Each worker asks PostgreSQL for the next recording:

~~~sql
update recordings set started_at = now()
where id = (
  select id from recordings
  where started_at is null
  order by uploaded_at
  limit 1 for update skip locked
)
returning id, audio_key;
~~~

## What it cost us

- **Three weeks** of my time, with no features shipped.
- **One outage** of 40 minutes, when a disk filled with logs.
- **About two hours a week** of upkeep, for ever.

At {mrr:voxnote} MRR, saving $4,100 a month pays for most of an engineer, and we are hiring one. If your bill is under $500, close this tab and go and talk to a customer.`,
  },
  {
    by: 'formhaven',
    when: { days: 9 },
    title: 'A whole product on one $12 server',
    body: `Formhaven takes about 90,000 form submissions a month and earns {mrr:formhaven}. It is one Go binary and one SQLite file, on a machine that costs $12.

That sounds like a lot of traffic until you divide. It is one write every 29 seconds. My busiest second ever had 41.

## The settings that matter

~~~sql
pragma journal_mode = wal;
pragma busy_timeout = 5000;
pragma foreign_keys = on;
~~~

Add one connection for writing and a pool for reading, and the “database is locked” errors that people warn you about don’t come.

## Backups are the real work

The file is copied off the machine every five minutes. Every Monday a script restores the newest copy on my laptop and counts the rows. Until you have restored a backup, all you have is a hope.

## What I gave up

1. A deploy holds requests for about a second.
2. If the machine dies, I am down for as long as it takes to rent another. In rehearsal that was eleven minutes.

I tell customers both. Nobody paying $9 a month has minded, and two said that it was why they signed up.`,
  },
  {
    by: 'flakewatch',
    when: { days: 27 },
    title: 'What 40 million test runs say about flaky tests',
    body: `Everybody blames the network. We sorted 6,000 flaky tests that our customers went on to fix, and the network came fourth.

| Cause | Share |
| --- | ---: |
| Waiting a fixed time | 38% |
| State left by another test | 27% |
| The real clock | 16% |
| The network | 11% |
| Everything else | 8% |

## Three habits remove most of them

**Wait for the thing, not for a while.** A half-second sleep is a bet that the build machine is never busy.

**Shuffle the order on every run,** and print the seed. A test that needs its neighbour then fails on the day that it is written, while its author still remembers why.

**Hand the clock in.** We see a spike of failures at midnight UTC and a taller one on the first of the month.

> A retry doesn’t fix a flaky test. It fixes your knowledge of it.

About one flake in nine turned out to be a real race in the product. Those teams had been retrying a bug report for months.`,
  },
];
