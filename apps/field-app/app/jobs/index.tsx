export { JobHistoryScreen as default } from "../../components/jobs/job-history-screen";
