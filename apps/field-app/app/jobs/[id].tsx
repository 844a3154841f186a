export { JobProgressScreen as default } from "../../components/jobs/job-progress-screen";
