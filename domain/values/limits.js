/** The limits that the forms, the outbox and the server all hold. */
export const LIMITS = {
    name: 200,
    note: 2000,
    amount: 999_999_999.99,
    quantity: 9_999_999.999,
    choicesInCategory: 50,
    headcount: 10_000,
    passwordMin: 8,
    passwordMax: 200,
    requestBytes: 5 * 1024 * 1024,
    changesPerPush: 500,
    writesPerChange: 2000,
    photoBytes: 2 * 1024 * 1024,
    photoPixels: 1600,
    aiJobsPerDay: 30,
    aiJobSeconds: 60,
    backupDays: 14,
};
