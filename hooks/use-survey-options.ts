import { useOfflineTasks } from "@/hooks/queries/tasks";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";

/** The survey templates that the agency can use, as the options of a picker. */
export function useSurveyOptions() {
  const { survey } = useStrings();
  const { selectTranslation } = useFormatter();
  const query = useOfflineTasks();
  const options = query.data?.surveyTemplates.map(({ id, title, titleBn, fields }) => ({
    value: id,
    label: selectTranslation(title, titleBn),
    description: survey.formatQuestionCount(fields.length),
  }));
  return { query, options };
}
