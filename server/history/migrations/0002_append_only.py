from django.db import migrations

CREATE_TRIGGER = """
CREATE FUNCTION history_refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'history_historyentry is append-only, got %', TG_OP;
END
$$;
CREATE TRIGGER history_is_append_only BEFORE UPDATE OR DELETE ON history_historyentry
    FOR EACH STATEMENT EXECUTE FUNCTION history_refuse_change();
"""


class Migration(migrations.Migration):
    dependencies = [("history", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_TRIGGER, "DROP FUNCTION history_refuse_change CASCADE")]
