export const vehicleTypeAppearances = {
  car: { label: 'Car', icon: 'car-outline' },
  bike: { label: 'Bike', icon: 'bicycle-outline' },
  truck: { label: 'Truck', icon: 'bus-outline' },
  other: { label: 'Other', icon: 'cube-outline' },
} as const;
