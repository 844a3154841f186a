export { VehicleListScreen as default } from "../../components/vehicle-list/vehicle-list-screen";
