export { TaskDetailScreen as default } from "../../../components/tasks/task-detail-screen";
