export { InsightFeedScreen as default } from "../../components/insights/insight-feed-screen";
