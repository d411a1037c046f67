CREATE TABLE `animal` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`operationId` text,
	`name` text NOT NULL,
	`species` text NOT NULL,
	`subSpecies` text,
	`breed` text,
	`sex` text NOT NULL,
	`birthDate` text,
	`earTag` text,
	`microchip` text,
	`tattoo` text,
	`passportNo` text,
	`sireId` text,
	`damId` text,
	`profilePhotoId` text,
	`leftOn` text,
	`leftReason` text,
	`notes` text,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL,
	`tagKey` text,
	`tagSortKey` text NOT NULL,
	`groupId` text,
	`homeOperationId` text,
	`healthStatus` text DEFAULT 'healthy' NOT NULL,
	`withdrawalThrough` text,
	`weightKg` real,
	`weighedOn` text
);
--> statement-breakpoint
CREATE INDEX `animal_list` ON `animal` (`leftOn`,`sortKey`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `animal_species` ON `animal` (`species`,`leftOn`,`sortKey`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `animal_operation` ON `animal` (`homeOperationId`,`leftOn`,`sortKey`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `animal_group` ON `animal` (`groupId`,`leftOn`,`sortKey`) WHERE deleted = 0 and "groupId" is not null;--> statement-breakpoint
CREATE INDEX `animal_tag` ON `animal` (`tagKey`) WHERE deleted = 0 and "tagKey" is not null;--> statement-breakpoint
CREATE INDEX `animal_chip` ON `animal` (`microchip`) WHERE deleted = 0 and "microchip" is not null;--> statement-breakpoint
CREATE INDEX `animal_sire` ON `animal` (`sireId`) WHERE deleted = 0 and "sireId" is not null;--> statement-breakpoint
CREATE INDEX `animal_dam` ON `animal` (`damId`) WHERE deleted = 0 and "damId" is not null;--> statement-breakpoint
CREATE TABLE `localValue` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `parkedRecord` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `feed` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`name` text NOT NULL,
	`proteinG` real,
	`fatG` real,
	`fibreG` real,
	`energyKcal` real,
	`energyEstimatedFor` text,
	`moistureG` real,
	`ashG` real,
	`calciumG` real,
	`phosphorusG` real,
	`pricePerKg` real,
	`isForage` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meal` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text,
	`groupId` text,
	`date` text NOT NULL,
	`outcome` text NOT NULL,
	`amount` real,
	`unit` text,
	`notes` text
);
--> statement-breakpoint
CREATE INDEX `meal_animal` ON `meal` (`animalId`,`date`,`createdAt`) WHERE deleted = 0 and "animalId" is not null;--> statement-breakpoint
CREATE INDEX `meal_group` ON `meal` (`groupId`,`date`,`createdAt`) WHERE deleted = 0 and "groupId" is not null;--> statement-breakpoint
CREATE TABLE `nutrientTarget` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text,
	`groupId` text,
	`proteinG` real,
	`fatG` real,
	`fibreG` real,
	`energyKcal` real,
	`stage` text,
	`weightKg` real,
	`milkKg` real
);
--> statement-breakpoint
CREATE TABLE `rationItem` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text,
	`groupId` text,
	`feedId` text NOT NULL,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`timesPerDay` integer NOT NULL,
	`isShared` integer DEFAULT false NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text
);
--> statement-breakpoint
CREATE INDEX `ration_animal` ON `rationItem` (`animalId`) WHERE deleted = 0 and "animalId" is not null;--> statement-breakpoint
CREATE INDEX `ration_group` ON `rationItem` (`groupId`) WHERE deleted = 0 and "groupId" is not null;--> statement-breakpoint
CREATE TABLE `groupMove` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text NOT NULL,
	`groupId` text,
	`date` text NOT NULL,
	`until` text
);
--> statement-breakpoint
CREATE INDEX `move_animal` ON `groupMove` (`animalId`,`date`,`createdAt`,`id`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `move_group` ON `groupMove` (`groupId`,`date`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `animalGroup` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`operationId` text NOT NULL,
	`name` text NOT NULL,
	`species` text NOT NULL,
	`subSpecies` text,
	`notes` text,
	`sortKey` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `group_list` ON `animalGroup` (`sortKey`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `group_operation` ON `animalGroup` (`operationId`,`sortKey`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `headChange` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`groupId` text NOT NULL,
	`date` text NOT NULL,
	`change` integer NOT NULL,
	`notes` text
);
--> statement-breakpoint
CREATE INDEX `head_group` ON `headChange` (`groupId`,`date`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `operation` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`name` text,
	`location` text,
	`phMin` real DEFAULT 6.5 NOT NULL,
	`phMax` real DEFAULT 8.5 NOT NULL,
	`ammoniaMax` real DEFAULT 0.5 NOT NULL,
	`humidityMin` real DEFAULT 40 NOT NULL,
	`humidityMax` real DEFAULT 80 NOT NULL,
	`sortKey` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `operation_list` ON `operation` (`sortKey`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `healthEvent` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text,
	`groupId` text,
	`memberIds` text NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`dose` text,
	`notes` text,
	`nextDue` text,
	`remindNextDue` integer NOT NULL,
	`endDate` text,
	`ongoing` integer NOT NULL,
	`timesPerDay` integer,
	`remindDoses` integer NOT NULL,
	`withdrawalMeatDays` integer,
	`withdrawalMilkDays` integer,
	`withdrawalEggDays` integer,
	`vet` text,
	`supplier` text,
	`receiptNo` text,
	`searchText` text NOT NULL,
	`titleKey` text NOT NULL,
	`withdrawalThrough` text
);
--> statement-breakpoint
CREATE INDEX `health_group` ON `healthEvent` (`groupId`,`date`,`createdAt`) WHERE deleted = 0 and "groupId" is not null;--> statement-breakpoint
CREATE INDEX `health_title` ON `healthEvent` (`type`,`titleKey`,`createdAt`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `measurement` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text,
	`groupId` text,
	`sampleSize` integer,
	`kind` text NOT NULL,
	`label` text,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	`date` text NOT NULL,
	`notes` text,
	`series` text NOT NULL,
	`baseValue` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `measurement_animal` ON `measurement` (`animalId`,`series`,`date`,`createdAt`,`baseValue`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `measurement_group` ON `measurement` (`groupId`,`date`,`createdAt`) WHERE deleted = 0 and "groupId" is not null;--> statement-breakpoint
CREATE TABLE `vitalReading` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text NOT NULL,
	`date` text NOT NULL,
	`temperature` real,
	`temperatureUnit` text NOT NULL,
	`digestion` text,
	`status` text NOT NULL,
	`notes` text,
	`temperatureC` real
);
--> statement-breakpoint
CREATE INDEX `vital_animal` ON `vitalReading` (`animalId`,`date`,`createdAt`,`temperatureC`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `breedingEvent` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`sireId` text,
	`damId` text NOT NULL,
	`date` text NOT NULL,
	`expectedDue` text,
	`outcome` text NOT NULL,
	`offspringCount` integer
);
--> statement-breakpoint
CREATE INDEX `breeding_dam` ON `breedingEvent` (`damId`,`date`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `breeding_sire` ON `breedingEvent` (`sireId`,`date`) WHERE deleted = 0 and "sireId" is not null;--> statement-breakpoint
CREATE TABLE `equinePassport` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text NOT NULL,
	`issuer` text NOT NULL,
	`ueln` text,
	`issueDate` text
);
--> statement-breakpoint
CREATE TABLE `healthLink` (
	`entryId` text NOT NULL,
	`animalId` text NOT NULL,
	`date` text NOT NULL,
	`createdAt` integer NOT NULL,
	`topic` text NOT NULL,
	`relevantUntil` text
);
--> statement-breakpoint
CREATE INDEX `healthLink_entry` ON `healthLink` (`entryId`);--> statement-breakpoint
CREATE INDEX `healthLink_history` ON `healthLink` (`animalId`,`date`,`createdAt`);--> statement-breakpoint
CREATE INDEX `healthLink_topic` ON `healthLink` (`animalId`,`topic`,`date`,`createdAt`);--> statement-breakpoint
CREATE INDEX `healthLink_relevant` ON `healthLink` (`animalId`,`relevantUntil`);--> statement-breakpoint
CREATE TABLE `productionLink` (
	`entryId` text NOT NULL,
	`animalId` text NOT NULL,
	`date` text NOT NULL,
	`createdAt` integer NOT NULL,
	`topic` text NOT NULL,
	`relevantUntil` text
);
--> statement-breakpoint
CREATE INDEX `productionLink_entry` ON `productionLink` (`entryId`);--> statement-breakpoint
CREATE INDEX `productionLink_history` ON `productionLink` (`animalId`,`date`,`createdAt`);--> statement-breakpoint
CREATE INDEX `productionLink_topic` ON `productionLink` (`animalId`,`topic`,`date`,`createdAt`);--> statement-breakpoint
CREATE INDEX `productionLink_relevant` ON `productionLink` (`animalId`,`relevantUntil`);--> statement-breakpoint
CREATE TABLE `environmentReading` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`operationId` text NOT NULL,
	`enclosure` text NOT NULL,
	`date` text NOT NULL,
	`waterPh` real,
	`waterTemp` real,
	`ammoniaPpm` real,
	`airTemp` real,
	`temperatureUnit` text NOT NULL,
	`humidityPct` real,
	`notes` text
);
--> statement-breakpoint
CREATE INDEX `environment_operation` ON `environmentReading` (`operationId`,`date`,`createdAt`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `productionEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text,
	`groupId` text,
	`memberIds` text NOT NULL,
	`product` text NOT NULL,
	`date` text NOT NULL,
	`quantity` real NOT NULL,
	`unit` text NOT NULL,
	`quality` integer,
	`dimension` text NOT NULL,
	`baseQuantity` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `production_group` ON `productionEntry` (`groupId`,`product`,`date`,`createdAt`) WHERE deleted = 0 and "groupId" is not null;--> statement-breakpoint
CREATE TABLE `photo` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text NOT NULL,
	`localUri` text NOT NULL,
	`album` text NOT NULL,
	`caption` text,
	`takenAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photo_animal` ON `photo` (`animalId`,`album`,`takenAt`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `task` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`extra` text,
	`animalId` text,
	`groupId` text,
	`title` text NOT NULL,
	`dueAt` text NOT NULL,
	`repeat` text NOT NULL,
	`status` text NOT NULL,
	`doneAt` text,
	`sourceEventId` text,
	`seriesId` text,
	`number` integer NOT NULL,
	`anchorAt` text,
	`anchorNumber` integer NOT NULL,
	`until` text
);
--> statement-breakpoint
CREATE INDEX `task_due` ON `task` (`status`,`dueAt`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `task_done` ON `task` (`status`,`doneAt`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `task_animal` ON `task` (`animalId`) WHERE deleted = 0 and "animalId" is not null;--> statement-breakpoint
CREATE INDEX `task_group` ON `task` (`groupId`) WHERE deleted = 0 and "groupId" is not null;--> statement-breakpoint
CREATE INDEX `task_source` ON `task` (`sourceEventId`) WHERE deleted = 0 and "sourceEventId" is not null;