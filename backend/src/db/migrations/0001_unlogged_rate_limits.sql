-- Every request updates a counter. Counters need not survive a crash, so they skip the write-ahead log.
ALTER TABLE "rate_limits" SET UNLOGGED;
