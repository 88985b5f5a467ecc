from django.db import migrations

ADD_FEED_ENTRIES = """
INSERT INTO integrations_feedentry (history_entry_id, agency_id)
SELECT id, agency_id FROM {source}
WHERE agency_id IS NOT NULL AND entity_type IN (
    'programme', 'project', 'package', 'site', 'contract', 'tender',
    'field_update', 'public_report', 'payment_record'
);
"""
CREATE_TRIGGER = f"""
CREATE FUNCTION integrations_add_feed_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    {ADD_FEED_ENTRIES.format(source="new_entries")}
    RETURN NULL;
END
$$;
CREATE TRIGGER history_adds_feed_entries AFTER INSERT ON history_historyentry
    REFERENCING NEW TABLE AS new_entries
    FOR EACH STATEMENT EXECUTE FUNCTION integrations_add_feed_entries();
"""


class Migration(migrations.Migration):
    dependencies = [("integrations", "0001_initial")]

    operations = [
        migrations.RunSQL(CREATE_TRIGGER, "DROP FUNCTION integrations_add_feed_entries CASCADE"),
        migrations.RunSQL(
            ADD_FEED_ENTRIES.format(source="history_historyentry"),
            "DELETE FROM integrations_feedentry",
        ),
    ]
