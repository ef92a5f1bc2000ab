export async function up({ schema }) {
    // When the last record let go of a photo. It is not served, but another phone may yet bring that record back.
    await schema.alterTable('media').addColumn('freed_at', 'text').execute();
}
