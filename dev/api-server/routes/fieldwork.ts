import { getRecordOr404, paginateRows, paginateRowsByCursor } from "@/dev/api-server/http";
import type { AddRoute } from "@/dev/api-server/router";
import type { Schemas } from "@/types/api";
import type { SurveyTemplate, Task } from "@/types/fieldwork";

import { buildSurveyResponse, buildTask, buildUpdate } from "./fieldwork-records";

export function addFieldworkRoutes(addRoute: AddRoute) {
  const tasks = new Map<string, Task>();
  const updates = new Map<string, Schemas["FieldUpdate"]>();
  const surveyResponses = new Map<string, Schemas["SurveyResponse"]>();
  const surveyTemplates: SurveyTemplate[] = [];

  function store<Row extends { id: string }>(records: Map<string, Row>, record: Row): Row {
    records.set(record.id, record);
    return record;
  }

  const addTask = (overrides: Partial<Task> = {}) =>
    store(tasks, buildTask({ id: `task-${tasks.size + 1}`, ...overrides }));
  const addUpdate = (overrides: Partial<Schemas["FieldUpdate"]> = {}) =>
    store(updates, buildUpdate({ id: `update-${updates.size + 1}`, ...overrides }));

  addRoute("GET", "/offline/tasks", ({ query, user }) =>
    paginateRows(
      [...tasks.values()].filter((task) => task.assigneeId === user?.id),
      query,
      100,
    ),
  );
  addRoute("GET", "/offline/assets", ({ query }) => paginateRows([], query));
  addRoute("GET", "/survey-templates", ({ query }) => paginateRows(surveyTemplates, query));

  addRoute("GET", "/tasks", ({ query }) => paginateRows([...tasks.values()], query));
  addRoute("GET", "/task-counts", () => ({
    returned: 0,
    open: tasks.size,
    submitted: 0,
    overdue: 0,
  }));
  addRoute("GET", "/tasks/{id}", ({ params }) => getRecordOr404(tasks, params.id));
  addRoute("POST", "/tasks", ({ body }) => addTask(body));
  addRoute("PATCH", "/tasks/{id}", ({ params, body }) =>
    addTask({ ...getRecordOr404(tasks, params.id), ...body }),
  );

  addRoute("GET", "/updates", ({ query }) => paginateRowsByCursor([...updates.values()], query));
  addRoute("GET", "/updates/{id}", ({ params }) => getRecordOr404(updates, params.id));
  addRoute("POST", "/updates", ({ body }) => updates.get(body.id) ?? addUpdate(body));

  addRoute("GET", "/survey-responses", ({ query }) =>
    paginateRowsByCursor([...surveyResponses.values()], query),
  );
  addRoute("GET", "/survey-responses/{id}", ({ params }) =>
    getRecordOr404(surveyResponses, params.id),
  );
  addRoute("POST", "/survey-responses", ({ body }) =>
    store(surveyResponses, buildSurveyResponse(body)),
  );

  return { tasks, updates, surveyResponses, surveyTemplates, addTask, addUpdate };
}
