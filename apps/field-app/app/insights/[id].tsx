export { InsightLink as default } from "../../components/insights/insight-link";
