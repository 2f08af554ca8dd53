// Stands in for a reader process that cannot load its native binary.
process.exit(1);
