export { SpotDetailScreen as default } from "../../../components/spots/spot-detail-screen";
