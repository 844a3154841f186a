export { NewTaskScreen as default } from "../../components/tasks/task-editor-screens";
