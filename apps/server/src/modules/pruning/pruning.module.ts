import { Module } from "@nestjs/common";

import { PruningRepository } from "./pruning.repository.ts";
import { PruningService } from "./pruning.service.ts";

@Module({ providers: [PruningRepository, PruningService] })
export class PruningModule {}
