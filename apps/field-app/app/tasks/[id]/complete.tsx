export { CompleteTaskScreen as default } from "../../../components/tasks/complete-task-screen";
