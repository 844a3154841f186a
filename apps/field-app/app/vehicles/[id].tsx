export { VehicleDetailScreen as default } from "../../components/vehicle-detail/vehicle-detail-screen";
