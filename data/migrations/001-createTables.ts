export const CREATE_TABLES = `
  CREATE TABLE challenges (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    priceMinorUnits INTEGER NOT NULL CHECK (priceMinorUnits BETWEEN 0 AND 1000000000),
    currency TEXT NOT NULL CHECK (currency IN ('EUR', 'USD', 'GBP', 'CAD', 'CHF', 'AUD')),
    photoFileName TEXT CHECK (photoFileName NOT LIKE '%/%'),
    sourceUrl TEXT CHECK (
      (sourceUrl LIKE 'http://%' OR sourceUrl LIKE 'https://%') AND length(sourceUrl) <= 4096
    ),
    reason TEXT NOT NULL CHECK (length(reason) BETWEEN 1 AND 500),
    predictedHold INTEGER NOT NULL CHECK (predictedHold IN (0, 1)),
    confidence INTEGER NOT NULL CHECK (confidence BETWEEN 1 AND 5),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    highestDayIndex INTEGER NOT NULL CHECK (highestDayIndex BETWEEN 1 AND 30),
    status TEXT NOT NULL CHECK (
      status IN ('active', 'awaiting_decision', 'skipped', 'bought', 'gave_in')
    ),
    decidedAt TEXT,
    desireScore INTEGER CHECK (desireScore BETWEEN 0 AND 100),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK ((decidedAt IS NULL) = (status IN ('active', 'awaiting_decision'))),
    CHECK ((highestDayIndex < 30) = (status IN ('active', 'gave_in'))),
    CHECK (desireScore IS NULL OR status IN ('skipped', 'bought'))
  ) STRICT;

  CREATE INDEX challenges_by_status ON challenges (status, currency, priceMinorUnits);
  CREATE INDEX challenges_by_decision ON challenges (decidedAt);
  CREATE UNIQUE INDEX challenges_by_photo ON challenges (photoFileName)
    WHERE photoFileName IS NOT NULL;

  CREATE TABLE check_ins (
    id TEXT PRIMARY KEY NOT NULL,
    challengeId TEXT NOT NULL REFERENCES challenges (id) ON DELETE CASCADE,
    dayIndex INTEGER NOT NULL CHECK (dayIndex BETWEEN 1 AND 30),
    date TEXT NOT NULL CHECK (date IS date(date)),
    desire INTEGER NOT NULL CHECK (desire BETWEEN 0 AND 10),
    note TEXT CHECK (length(note) BETWEEN 1 AND 140),
    UNIQUE (challengeId, dayIndex),
    UNIQUE (date, challengeId)
  ) STRICT;

  CREATE INDEX check_ins_by_day ON check_ins (dayIndex, challengeId, desire);

  CREATE TABLE milestone_views (
    challengeId TEXT NOT NULL REFERENCES challenges (id) ON DELETE CASCADE,
    day INTEGER NOT NULL CHECK (day IN (3, 7, 14, 21)),
    seenAt TEXT NOT NULL,
    PRIMARY KEY (challengeId, day)
  ) STRICT;

  CREATE TABLE achievement_unlocks (
    code TEXT PRIMARY KEY NOT NULL,
    unlockedAt TEXT NOT NULL,
    challengeId TEXT REFERENCES challenges (id) ON DELETE SET NULL
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminderEnabled INTEGER NOT NULL CHECK (reminderEnabled IN (0, 1)),
    reminderSlot TEXT NOT NULL CHECK (reminderSlot IN ('morning', 'noon', 'evening', 'night')),
    language TEXT NOT NULL CHECK (language IN ('en', 'fr')),
    defaultCurrency TEXT NOT NULL CHECK (
      defaultCurrency IN ('EUR', 'USD', 'GBP', 'CAD', 'CHF', 'AUD')
    )
  ) STRICT;
`;
