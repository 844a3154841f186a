export { TaskListScreen as default } from "../../components/tasks/task-list-screen";
