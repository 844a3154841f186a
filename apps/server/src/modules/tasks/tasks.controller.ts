import { pagedSchema, type Paged } from "@kerbhound/domain/primitives";
import { nullAsAbsent } from "@kerbhound/domain/request-forms";
import {
  newTaskSchema,
  taskCompletionSchema,
  taskEditSchema,
  taskSchema,
  type NewTask,
  type Task,
  type TaskCompletion,
  type TaskEdit,
} from "@kerbhound/domain/task";
import { taskFeedSchema, type TaskFeed } from "@kerbhound/domain/task-feed";
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
  StreamableFile,
} from "@nestjs/common";
import { z } from "zod";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { OperatorCaller } from "../../common/access/access.types.ts";
import { BodyLimit } from "../../common/bodies/body-limit.decorator.ts";
import { IdParam } from "../../common/id-param.decorator.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { PHOTO_ALLOWANCE } from "./task-photo.ts";
import { taskQuerySchema, type TaskQuery } from "./task-query.ts";
import { TaskReadsService } from "./task-reads.service.ts";
import { TasksService } from "./tasks.service.ts";

@Controller("tasks")
@OpenTo(["operator"])
export class TasksController {
  constructor(
    private readonly tasks: TasksService,
    private readonly reads: TaskReadsService,
  ) {}

  @Get()
  @Replies("Search and filter tasks: active ones by due time, then ended", pagedSchema(taskSchema))
  page(
    @Caller() { fleetId }: OperatorCaller,
    @Query({ schema: taskQuerySchema }) query: TaskQuery,
  ): Promise<Paged<Task>> {
    return this.reads.page(fleetId, query);
  }

  @Get("feed")
  @Replies("The tasks that a phone holds, or those changed since a cursor", taskFeedSchema)
  feed(
    @Caller() { fleetId }: OperatorCaller,
    @Query("since", { schema: z.string().optional() }) since?: string,
  ): Promise<TaskFeed> {
    return this.reads.feed(fleetId, since);
  }

  @Get(":id")
  @Replies("Read a task", taskSchema)
  get(@Caller() { fleetId }: OperatorCaller, @IdParam() id: string): Promise<Task> {
    return this.reads.get(fleetId, id);
  }

  @Get(":id/photo")
  @Replies("The photo of a completion, as a JPEG")
  async photo(
    @Caller() { fleetId }: OperatorCaller,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.reads.photo(fleetId, id), { type: "image/jpeg" });
  }

  @Post()
  @OpenTo(["supervisor"])
  @Replies("Create a task", taskSchema)
  create(
    @Caller() caller: OperatorCaller,
    @Body({ schema: newTaskSchema }) task: NewTask,
  ): Promise<Task> {
    return this.tasks.create(caller, task);
  }

  @Patch(":id")
  @OpenTo(["supervisor"])
  @Replies("Edit or reassign a task that has not ended", taskSchema)
  edit(
    @Caller() caller: OperatorCaller,
    @IdParam() id: string,
    @Body({ schema: taskEditSchema }) edit: TaskEdit,
  ): Promise<Task> {
    return this.tasks.edit(caller, id, edit);
  }

  @Post(":id/start")
  @HttpCode(200)
  @Replies("Start a task, claiming it if it is unassigned", taskSchema)
  start(@Caller() caller: OperatorCaller, @IdParam() id: string): Promise<Task> {
    return this.tasks.start(caller, id);
  }

  @Post(":id/complete")
  @HttpCode(200)
  @BodyLimit(PHOTO_ALLOWANCE)
  @Replies("Complete a task in progress, with notes and a photo", taskSchema)
  complete(
    @Caller() caller: OperatorCaller,
    @IdParam() id: string,
    @Body({ schema: nullAsAbsent(taskCompletionSchema).prefault({}) }) completion: TaskCompletion,
  ): Promise<Task> {
    return this.tasks.complete(caller, id, completion);
  }

  @Post(":id/cancel")
  @HttpCode(200)
  @Replies("Cancel a task that has not ended", taskSchema)
  cancel(@Caller() caller: OperatorCaller, @IdParam() id: string): Promise<Task> {
    return this.tasks.cancel(caller, id);
  }
}
