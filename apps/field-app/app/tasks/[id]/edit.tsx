export { EditTaskScreen as default } from "../../../components/tasks/task-editor-screens";
